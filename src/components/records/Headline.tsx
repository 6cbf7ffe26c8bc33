import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Figure } from '../basics/AppText';
import { SplitLine } from '../basics/SplitLine';

/** The figure that a detail is opened for. */
export function Headline({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <View accessible testID="headline">
      <SplitLine
        start={<AppText color="onSurfaceVariant">{label}</AppText>}
        end={
          <Figure variant="display" color="primary">
            {amount}
          </Figure>
        }
      />
    </View>
  );
}
