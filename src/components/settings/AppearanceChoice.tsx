import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useLocale';
import { useTextScale } from '../../hooks/useTextScale';
import { savePreferences, usePreferences } from '../../state/preferences';
import { APPEARANCES } from '../../styles/appearance';
import { SPACE } from '../../styles/layout';
import { RadioRow } from '../basics/RadioRow';
import { SectionTitle } from '../basics/SectionTitle';
import { AppearancePreview } from './AppearancePreview';

const LEAST_TILE_WIDTH = 92;

export function AppearanceChoice(): ReactElement {
  const t = useTranslate();
  const chosen = usePreferences((preferences) => preferences.appearance);
  const flexBasis = LEAST_TILE_WIDTH * useTextScale();
  return (
    <>
      <SectionTitle>{t('appearance')}</SectionTitle>
      <View role="radiogroup" aria-label={t('appearance')} style={styles.tiles}>
        {APPEARANCES.map((appearance) => (
          <View key={appearance} style={[styles.tile, { flexBasis }]}>
            <RadioRow
              label={t(appearance)}
              checked={appearance === chosen}
              onPress={() => void savePreferences({ appearance })}
              preview={<AppearancePreview appearance={appearance} chosen={appearance === chosen} />}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  tile: { flexGrow: 1 },
});
