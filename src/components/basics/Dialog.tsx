import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDialogFocus } from '../../hooks/useDialogFocus';
import { useTranslate } from '../../hooks/useLocale';
import { BORDER, RADIUS, SPACE } from '../../styles/layout';
import { AppText } from './AppText';

const MAX_WIDTH = 360;

/** The card of a dialog or a picker. Its limits are numbers, because on iOS Paper splits a style over two views. */
export function useDialogSurface(margin: number = SPACE.lg): { surface: ViewStyle[]; maxHeight: number } {
  const { palette } = useAppTheme();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(MAX_WIDTH, window.width - 2 * margin);
  return {
    surface: [
      styles.surface,
      { width, backgroundColor: palette.raised, borderColor: palette.outlineVariant },
    ],
    maxHeight: window.height - top - bottom - 2 * SPACE.sm,
  };
}

export function DialogTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
      {children}
    </AppText>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer: ReactNode;
  /** Runs nearly to the screen's edges on a small phone. */
  wide?: boolean;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onDismiss, children, footer, wide }: DialogProps): ReactElement {
  const t = useTranslate();
  const { surface, maxHeight } = useDialogSurface(wide ? SPACE.xs : undefined);
  const holdFocus = useDialogFocus(onDismiss);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={surface}
      >
        <View ref={holdFocus} role="dialog" aria-modal aria-label={title} style={{ maxHeight }}>
          <ScrollView>
            <DialogTitle>{title}</DialogTitle>
            {children}
          </ScrollView>
          {footer}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderWidth: BORDER, borderRadius: RADIUS.dialog },
  title: { padding: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
});
