import type { ReactElement } from 'react';
import { useFittingSize } from '../../hooks/useRoom';
import { AppText } from './AppText';
import { FACT } from './Fact';
import { SplitLine } from './SplitLine';

const QUIET = ['body', 'onSurfaceVariant'] as const;
const STRONG = ['strong', 'onSurface'] as const;

/** The type and the colour of each half. */
const LOOKS = {
  plain: { line: FACT, label: QUIET, amount: ['body', 'onSurface'] },
  strong: { line: FACT, label: STRONG, amount: STRONG },
  headline: { line: { ...FACT, testID: 'headline' }, label: QUIET, amount: ['display', 'primary'] },
  record: { line: {}, label: STRONG, amount: ['strong', 'primary'] },
  entry: { line: {}, label: STRONG, amount: STRONG },
} as const;

interface AmountLineProps {
  label: string;
  amount: string;
  look?: keyof typeof LOOKS;
}

/** An amount too wide for its card shrinks to fit, and its label is then no larger. */
export function AmountLine({ look = 'plain', ...texts }: AmountLineProps): ReactElement {
  const maxSize = useFittingSize(texts.amount);
  return (
    <SplitLine {...LOOKS[look].line}>
      {(['label', 'amount'] as const).map((half) => (
        <AppText key={half} variant={LOOKS[look][half][0]} color={LOOKS[look][half][1]} maxSize={maxSize}>
          {texts[half]}
        </AppText>
      ))}
    </SplitLine>
  );
}
