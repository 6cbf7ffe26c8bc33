import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADIUS, SPACE } from '../../styles/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line, such as the dates that a period covers. */
  detail?: string;
}

interface RadioRowProps extends Pick<Choice<unknown>, 'label' | 'detail'> {
  checked: boolean;
  onPress: () => void;
  /** A picture of the choice, shown above its name. */
  preview?: ReactNode;
}

export function RadioRow({ label, detail, checked, onPress, preview }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      frame={preview ? styles.tileFrame : undefined}
      style={preview ? styles.tile : styles.row}
    >
      {preview}
      <View style={[styles.line, { gap: preview ? SPACE.xs : SPACE.md }]}>
        <Icon
          name={checked ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={checked ? 'primary' : undefined}
        />
        <View style={styles.words}>
          <AppText>{label}</AppText>
          {detail && <AppText variant="detail">{detail}</AppText>}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.sm,
  },
  tile: { gap: SPACE.sm, padding: SPACE.xs },
  tileFrame: { flex: 1, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
