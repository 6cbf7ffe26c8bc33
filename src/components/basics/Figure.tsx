import type { ReactElement } from 'react';
import { useFittingSize } from '../../hooks/useRoom';
import { AppText, type AppTextProps } from './AppText';

/** Words with amounts among them. It wraps between words, and shrinks only for an amount wider than its card. */
export function Figure({ children, ...props }: AppTextProps & { children: string }): ReactElement {
  // The word joiner keeps a line from ending between a minus and the currency's sign.
  return (
    <AppText {...props} maxSize={useFittingSize(children)}>
      {children.replaceAll('−', '−\u2060')}
    </AppText>
  );
}
