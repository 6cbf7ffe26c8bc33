import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useLocale';
import { SPACE } from '../../styles/layout';
import { Card } from '../basics/Card';
import { LiveText } from '../basics/LiveText';
import { SplitLine } from '../basics/SplitLine';
import { RetryButton } from './RetryButton';

/** Stands in the place of something that could not be loaded. */
export function RetryRow({ onRetry, retrying }: { onRetry: () => void; retrying?: boolean }): ReactElement {
  const t = useTranslate();
  return (
    <Card>
      <SplitLine style={{ rowGap: SPACE.sm }}>
        <LiveText role="alert" variant="strong" color="error">
          {t('loadFailed')}
        </LiveText>
        <RetryButton retrying={retrying} onPress={onRetry} />
      </SplitLine>
    </Card>
  );
}
