import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslate } from '../../hooks/useLocale';
import { CAN_PULL, type Refresh } from '../../hooks/useRefresh';
import { directionOfText } from '../../i18n/bidi';
import { useSession } from '../../state/session';
import { HEADER_HEIGHT, PAGE_COLUMN, SPACE } from '../../styles/layout';
import { MAX_SIZE } from '../../styles/typography';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  refresh?: Refresh;
}

export function Header({ title, onBack, refresh }: HeaderProps): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const store = useSession(({ session }) => session?.storeName);
  return (
    <Appbar.Header role="banner" mode="small" style={[styles.bar, { backgroundColor: colors.header }]}>
      {onBack && <IconButton onHeader icon="arrow-left" label={t('back')} onPress={onBack} />}
      <View style={[styles.words, onBack && styles.afterBack]}>
        <AppText
          color="onHeader"
          numberOfLines={1}
          role="heading"
          aria-level={1}
          variant="title"
          maxSize={MAX_SIZE.title}
          style={styles.title}
        >
          {title}
        </AppText>
        {store && !onBack && (
          // In its own direction, so that a long name loses its end and not its start.
          <AppText
            color="onHeader"
            numberOfLines={1}
            variant="detail"
            maxSize={MAX_SIZE.store}
            style={{ flexShrink: 1, writingDirection: directionOfText(store) }}
          >
            {store}
          </AppText>
        )}
      </View>
      {refresh && !CAN_PULL && (
        <IconButton
          onHeader
          icon="refresh"
          label={t('refresh')}
          onPress={refresh.start}
          disabled={!refresh.enabled || refresh.refreshing}
        />
      )}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  bar: { ...PAGE_COLUMN, height: HEADER_HEIGHT },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
  },
  title: { flexShrink: 0 },
  afterBack: { paddingHorizontal: SPACE.xs },
});
