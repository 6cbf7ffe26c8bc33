import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFittingSize } from '../../hooks/useRoom';
import { SPACE } from '../../styles/layout';
import { AppText } from './AppText';
import { FACT } from './Fact';
import { Icon } from './Icon';
import { SplitLine } from './SplitLine';

const QUIET = ['body', 'onSurfaceVariant'] as const;
const STRONG = ['strong', 'onSurface'] as const;
const SMALL = ['detail', 'onSurfaceVariant'] as const;

/** The type and the colour of each half. */
const LOOKS = {
  plain: { line: FACT, label: QUIET, amount: ['body', 'onSurface'] },
  strong: { line: FACT, label: STRONG, amount: STRONG },
  headline: { line: { ...FACT, testID: 'headline' }, label: QUIET, amount: ['display', 'primary'] },
  record: { line: {}, label: STRONG, amount: ['strong', 'primary'] },
  entry: { line: {}, label: STRONG, amount: STRONG },
  sum: { line: {}, label: STRONG, amount: ['title', 'primary'] },
  debt: { line: {}, label: SMALL, amount: ['label', 'onSurface'] },
  aside: { line: {}, label: SMALL, amount: SMALL },
} as const;

const CHEVRON = 20;

interface AmountLineProps {
  label: string;
  amount: string;
  look?: keyof typeof LOOKS;
  /** A second line under the label. */
  detail?: string;
  /** Ends in a chevron, for a line that opens something. */
  linked?: boolean;
}

/** An amount too wide for its card shrinks to fit, and its label is then no larger. */
export function AmountLine({ label, amount, look = 'plain', detail, linked }: AmountLineProps): ReactElement {
  const maxSize = useFittingSize(amount, linked ? CHEVRON : 0);
  const { line, ...halves } = LOOKS[look];
  const text = (words: string, [variant, color]: (typeof halves)['label' | 'amount']): ReactElement => (
    <AppText variant={variant} color={color} maxSize={maxSize}>
      {words}
    </AppText>
  );
  return (
    <SplitLine {...line}>
      <>
        {text(label, halves.label)}
        {detail && text(detail, SMALL)}
      </>
      {linked ? (
        <View style={styles.linked}>
          {text(amount, halves.amount)}
          <Icon name="chevron-right" size={CHEVRON} />
        </View>
      ) : (
        text(amount, halves.amount)
      )}
    </SplitLine>
  );
}

const styles = StyleSheet.create({
  linked: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginEnd: -SPACE.xs },
});
