import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Modal, Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDialogFocus } from '../../hooks/useDialogFocus';
import { useTranslate } from '../../hooks/useLocale';
import { useCramped } from '../../hooks/useRoom';
import { useTextStyle } from '../../hooks/useTextStyle';
import { BORDER, RADIUS, SPACE } from '../../styles/layout';
import { MAX_SIZE } from '../../styles/typography';

const MAX_WIDTH = 360;

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Stay in view while the rest scrolls. */
  actions: ReactNode;
  /** Runs nearly to the screen's edges on a small phone. */
  wide?: boolean;
}

/** Open for as long as it is mounted. It stands in `Modal`, whose backdrop, unlike `Dialog`'s, can be named in Arabic. */
export function Dialog({ title, onDismiss, children, actions, wide }: DialogProps): ReactElement {
  const t = useTranslate();
  const { colors, dark } = useAppTheme();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const holdFocus = useDialogFocus(onDismiss);
  const cramped = useCramped();
  const titleStyle = useTextStyle('title', MAX_SIZE.title);
  // Numbers, because on iOS Paper splits a style over two views.
  const width = Math.min(MAX_WIDTH, window.width - 2 * (wide ? SPACE.xs : SPACE.lg));
  const maxHeight = window.height - top - bottom - 2 * SPACE.sm;
  const look = { width, backgroundColor: colors.raised, borderColor: colors.outlineVariant };
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={[styles.surface, look]}
      >
        <View
          ref={holdFocus}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.rounded, { maxHeight }]}
        >
          <ScrollView indicatorStyle={dark ? 'white' : 'black'}>
            <PaperDialog.Title aria-level={2} allowFontScaling={false} style={[titleStyle, styles.title]}>
              {title}
            </PaperDialog.Title>
            {children}
          </ScrollView>
          {cramped && <Divider bold />}
          <PaperDialog.Actions style={styles.actions}>
            <View style={styles.buttons}>{actions}</View>
          </PaperDialog.Actions>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderWidth: BORDER, borderRadius: RADIUS.dialog },
  rounded: { borderRadius: RADIUS.dialog, overflow: 'hidden' },
  title: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  actions: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm },
});
