import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useLocale';
import { useOnline } from '../../hooks/useOnline';
import { Banner } from './Banner';

/** `stale` marks the data that is already on screen. */
export function OfflineBanner({ stale }: { stale?: boolean }): ReactElement | null {
  const t = useTranslate();
  if (useOnline()) return null;
  const detail = stale ? t('stale') : undefined;
  return <Banner flush tone="notice" icon="wifi-off" message={t('offline')} detail={detail} />;
}
