import type { ReactElement } from 'react';
import { GapNotice } from '../components/feedback/GapNotice';
import { Screen } from '../components/layout/Screen';
import { ScrollPage } from '../components/layout/ScrollPage';
import { LogOutButton } from '../components/settings/LogOutButton';
import { useTranslate } from '../hooks/useLocale';
import { useResumption } from '../hooks/useResumption';

/** Shown at launch while the kept token is checked, or cannot be. */
export function Resuming(): ReactElement {
  const t = useTranslate();
  const resumption = useResumption();
  return (
    <Screen title={t('appName')}>
      <ScrollPage>
        <GapNotice of={resumption} />
        {resumption.gap !== 'loading' && <LogOutButton />}
      </ScrollPage>
    </Screen>
  );
}
