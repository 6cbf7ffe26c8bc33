import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLanguage, useTranslate } from '../../hooks/useLocale';
import { useTextScale } from '../../hooks/useTextScale';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { chooseLanguage } from '../../state/preferences';
import { PAGE_CONTENT, RADIUS, SPACE } from '../../styles/layout';
import { LOGO_BOX, LOGO_PATH } from '../../styles/logo';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

const LOGO_SIZE = 64;
/** On a shorter screen, the fields need the room that the mark and the tagline would take. */
const ROOMY_HEIGHT = 700;

/** The top of Sign-in: the app's mark and name, and the switch to the other language. */
export function Welcome(): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const roomy = useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT;
  const other = useLanguage() === 'en' ? 'ar' : 'en';
  return (
    <View id="welcome" style={{ backgroundColor: colors.header }}>
      <View style={[PAGE_CONTENT, roomy && styles.roomy]}>
        <View style={styles.top}>
          {roomy && (
            <View aria-hidden style={styles.logo}>
              <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={`0 0 ${LOGO_BOX} ${LOGO_BOX}`}>
                <Path d={LOGO_PATH} fill={colors.onHeader} fillRule="evenodd" />
              </Svg>
            </View>
          )}
          <Touchable
            pressedFill="headerPressed"
            onPress={() => void chooseLanguage(other)}
            outline="onHeader"
            frame={styles.languageFrame}
            style={styles.language}
          >
            <Icon name="translate" color="onHeader" />
            <AppText variant="label" color="onHeader">
              {LANGUAGE_NAMES[other]}
            </AppText>
          </Touchable>
        </View>
        <AppText role="heading" aria-level={1} variant={roomy ? 'display' : 'title'} color="onHeader">
          {t('appName')}
        </AppText>
        {roomy && <AppText color="onHeader">{t('tagline')}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  roomy: { paddingBottom: SPACE.xl },
  top: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: SPACE.sm },
  // The mark's box has a margin of its own.
  logo: { marginStart: -SPACE.md, marginTop: SPACE.lg },
  languageFrame: { marginStart: 'auto', borderRadius: RADIUS.pill },
  language: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
