import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { PRESETS } from '../../domain/period';
import { Banner } from '../components/feedback/Banner';
import { Screen } from '../components/layout/Screen';
import { ScrollPage } from '../components/layout/ScrollPage';
import { AccountCard } from '../components/settings/AccountCard';
import { AppearancePreview } from '../components/settings/AppearancePreview';
import { ChoiceGroup } from '../components/settings/ChoiceGroup';
import { LogOutButton } from '../components/settings/LogOutButton';
import { useTranslate } from '../hooks/useLocale';
import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';
import { chooseDefaultPeriod } from '../state/filters';
import { chooseLanguage, savePreferences, usePreferences } from '../state/preferences';
import { APPEARANCES } from '../styles/appearance';

export function Settings(): ReactElement {
  const t = useTranslate();
  const { appearance, language, defaultPeriod, saveFailed } = usePreferences();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  return (
    <Screen title={t('settings')}>
      {saveFailed && <Banner flush message={t('saveFailed')} />}
      <ScrollPage ref={page}>
        <AccountCard />
        <ChoiceGroup
          title={t('appearance')}
          choices={APPEARANCES.map((value) => ({ value, label: t(value) }))}
          chosen={appearance}
          onChoose={(value) => savePreferences({ appearance: value })}
          Preview={AppearancePreview}
        />
        <ChoiceGroup
          title={t('language')}
          choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          chosen={language}
          onChoose={chooseLanguage}
        />
        <ChoiceGroup
          title={t('defaultPeriod')}
          choices={PRESETS.map((value) => ({ value, label: t(value) }))}
          chosen={defaultPeriod}
          onChoose={chooseDefaultPeriod}
        />
        <LogOutButton />
      </ScrollPage>
    </Screen>
  );
}
