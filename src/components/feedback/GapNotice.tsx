import type { ReactElement } from 'react';
import type { Remote } from '../../hooks/remote';
import { useTranslate } from '../../hooks/useLocale';
import { EmptyState } from './EmptyState';
import { RetryRow } from './RetryRow';
import { RowSkeletons } from './Skeleton';

interface GapNoticeProps {
  of: Remote<unknown>;
  skeletonRows?: number;
}

/** Says why something from the server is absent. Where it is only old, the notice under the header says so. */
export function GapNotice({
  of: { gap, data, reload, retrying },
  skeletonRows = 5,
}: GapNoticeProps): ReactElement | null {
  const t = useTranslate();
  switch (gap) {
    case null:
      return null;
    case 'loading':
      return <RowSkeletons count={skeletonRows} />;
    case 'failed':
      return data === undefined ? <RetryRow onRetry={reload} retrying={retrying} /> : null;
    case 'offline':
      return (
        <EmptyState icon="cloud-off-outline" title={t('waitingForConnection')} hint={t('loadsWhenOnline')} />
      );
    case 'denied':
      return <EmptyState icon="lock-outline" title={t('noPermission')} hint={t('noPermissionHint')} />;
    case 'missing':
      return (
        <EmptyState icon="file-remove-outline" title={t('recordMissing')} hint={t('recordMissingHint')} />
      );
  }
}
