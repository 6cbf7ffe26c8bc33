import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { Portal } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslate } from '../../hooks/useLocale';
import { SPACE } from '../../styles/layout';
import { Button } from '../basics/Button';
import { DialogActions, DialogTitle, useDialogSurface } from '../basics/Dialog';
import { type Choice, RadioRow } from '../basics/RadioRow';

interface OptionListProps<Value> {
  title: string;
  options: Choice<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** Shown under the options, while more of them are awaited. */
  notice?: ReactNode;
}

/** The dropdown picker's modal list, in our colours and with accessible roles. Open while it is mounted. */
export function OptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const { title, options, value, onChoose, onClose, notice } = props;
  const t = useTranslate();
  const { palette, dark } = useAppTheme();
  const { surface, maxHeight } = useDialogSurface();

  function choose(chosen: Value): void {
    onClose();
    onChoose(chosen);
  }

  // Through a portal: inside another list's header, a browser would not let this one scroll.
  return (
    <Portal>
      <DropDownPicker
        open
        listMode="MODAL"
        items={options}
        value={value}
        setOpen={onClose}
        setValue={() => {}}
        // A pill stands in for the picker's own button, and its close button is stretched into the scrim.
        props={{ style: styles.hidden }}
        searchContainerStyle={styles.scrim}
        closeIconContainerStyle={styles.scrim}
        CloseIconComponent={() => <View role="img" aria-label={t('close')} />}
        modalContentContainerStyle={[styles.page, { backgroundColor: palette.scrim }]}
        modalProps={{
          'aria-label': title,
          transparent: true,
          presentationStyle: 'overFullScreen',
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        flatListProps={{
          style: [surface, styles.list, { maxHeight }],
          role: 'radiogroup',
          'aria-label': title,
          indicatorStyle: dark ? 'white' : 'black',
          initialNumToRender: 20,
          ListHeaderComponent: <DialogTitle>{title}</DialogTitle>,
          ListFooterComponent: (
            <>
              <View style={styles.notice}>{notice}</View>
              <DialogActions>
                <Button kind="plain" label={t('cancel')} onPress={onClose} />
              </DialogActions>
            </>
          ),
        }}
        renderListItem={({ item }) => {
          const option = item as Choice<Value>;
          return (
            <RadioRow {...option} checked={option.value === value} onPress={() => choose(option.value)} />
          );
        }}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  scrim: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, marginStart: 0, borderBottomWidth: 0 },
  page: { flex: 1, justifyContent: 'center' },
  list: { flexGrow: 0 },
  notice: { paddingHorizontal: SPACE.lg },
});
