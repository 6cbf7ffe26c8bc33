import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { PAGE_CONTENT, SPACE } from '../../styles/layout';
import { Banner } from '../feedback/Banner';
import { NoticeSlot } from '../feedback/NoticeSlot';
import { useScrollProps } from '../layout/useScrollProps';

interface FormPageProps {
  /** Steps aside while the keyboard is open, to leave the fields room. */
  top: ReactNode;
  children: ReactNode;
  /** Shown under the fields, and scrolled into view. */
  error: string | null;
  /** Follows the fields, and stays above the keyboard while they scroll. */
  button: ReactNode;
}

export function FormPage({ top, children, error, button }: FormPageProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardOpen();
  const scroller = useRef<ScrollView>(null);
  return (
    // Android is drawn edge to edge and no longer resizes for the keyboard, so it needs the padding too.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScrollView
        {...useScrollProps()}
        ref={scroller}
        style={styles.scroller}
        contentContainerStyle={undefined}
        bounces={false}
      >
        {!typing && top}
        <View style={styles.fields}>
          {children}
          {error && (
            <View onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
              <Banner message={error} />
            </View>
          )}
        </View>
      </ScrollView>
      {/* Beside the button that it disables, so that it cannot be scrolled away. */}
      <NoticeSlot />
      <View style={[styles.footer, !typing && { marginBottom: insets.bottom }]}>{button}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { flexGrow: 0 },
  fields: { ...PAGE_CONTENT, paddingBottom: 0 },
  footer: { ...PAGE_CONTENT, paddingTop: SPACE.sm },
});
