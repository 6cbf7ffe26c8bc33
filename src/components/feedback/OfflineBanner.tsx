import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useLocale';
import { useOnline } from '../../hooks/useOnline';
import { useCramped } from '../../hooks/useRoom';
import { Banner } from './Banner';

/** `stale` marks the data that is already on screen. */
export function OfflineBanner({ stale }: { stale?: boolean }): ReactElement | null {
  const t = useTranslate();
  const warning = t(useCramped() ? 'staleBrief' : 'stale');
  if (useOnline()) return null;
  const detail = stale ? warning : undefined;
  return <Banner flush tone="notice" icon="wifi-off" message={t('offline')} detail={detail} />;
}
