import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { SplitLine } from './SplitLine';

/** A screen reader takes the label and its value as one. */
export const FACT = { accessible: true, testID: 'fact', style: { paddingVertical: 2 } };

export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <SplitLine {...FACT} style={[FACT.style, { alignItems: 'flex-start' }]}>
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText>{value}</AppText>
    </SplitLine>
  );
}
