import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDialogFocus } from '../../hooks/useDialogFocus';
import { useTranslate } from '../../hooks/useLocale';
import { BORDER, RADIUS, SPACE } from '../../styles/layout';
import { AppText } from './AppText';

/** The card of a dialog or a picker. */
export function useDialogSurface(): ViewStyle[] {
  const { palette } = useAppTheme();
  return [styles.surface, { backgroundColor: palette.raised, borderColor: palette.outlineVariant }];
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
  /** Runs nearly to the screen's edges on a small phone. */
  wide?: boolean;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onDismiss, children, wide }: DialogProps): ReactElement {
  const t = useTranslate();
  const surface = useDialogSurface();
  const holdFocus = useDialogFocus(onDismiss);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('close')}
        style={{ paddingVertical: SPACE.lg, paddingHorizontal: wide ? SPACE.xs : SPACE.lg }}
        contentContainerStyle={surface}
      >
        <View ref={holdFocus} role="dialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView>
            <DialogTitle>{title}</DialogTitle>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surface: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '100%',
    alignSelf: 'center',
    borderWidth: BORDER,
    borderRadius: RADIUS.dialog,
  },
  body: { flexShrink: 1 },
  title: { padding: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
});
