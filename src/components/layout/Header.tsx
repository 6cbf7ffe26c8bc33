import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { CAN_PULL, type Refresh } from '../../hooks/useRefresh';
import { useSession } from '../../state/session';
import { HEADER_HEIGHT, PAGE_COLUMN, PAGE_MARGIN, SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  refresh?: Refresh;
}

export function Header({ title, onBack, refresh }: HeaderProps): ReactElement {
  const t = useTranslate();
  const { name } = useFormats();
  const { palette } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const storeName = useSession(({ session }) => session?.storeName);
  const button = CAN_PULL ? undefined : refresh;
  return (
    <View role="banner" style={{ paddingTop: top, backgroundColor: palette.header }}>
      <View style={[styles.bar, onBack && styles.withBack, button && styles.withButton]}>
        {onBack && <IconButton onHeader icon="arrow-left" label={t('back')} onPress={onBack} />}
        <View style={styles.words}>
          <AppText role="heading" aria-level={1} variant="title" color="onHeader" style={styles.text}>
            {title}
          </AppText>
          {storeName && !onBack && (
            <AppText variant="detail" color="onHeader" numberOfLines={1} style={styles.text}>
              {name(storeName)}
            </AppText>
          )}
        </View>
        {button && (
          <IconButton
            onHeader
            icon="refresh"
            label={t('refresh')}
            onPress={button.start}
            disabled={!button.enabled || button.refreshing}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...PAGE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: HEADER_HEIGHT,
    paddingStart: PAGE_MARGIN,
    paddingEnd: PAGE_MARGIN,
  },
  withBack: { paddingStart: SPACE.xs },
  withButton: { paddingEnd: SPACE.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  text: { flexShrink: 1 },
});
