import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useTranslate } from '../../hooks/useLocale';
import { SPACE } from '../../styles/layout';
import { CLEAR } from '../../styles/palettes';
import { Button } from '../basics/Button';
import { Dialog } from '../basics/Dialog';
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

/** The dropdown picker's list, held open in a dialog, which does the scrolling. A pill stands in for its button. */
export function OptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const { title, options, value, onChoose, onClose, notice } = props;
  const t = useTranslate();

  function choose(chosen: Value): void {
    onClose();
    onChoose(chosen);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={<Button kind="plain" label={t('cancel')} onPress={onClose} />}
    >
      <DropDownPicker
        open
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        items={options}
        value={value}
        setOpen={onClose}
        setValue={() => {}}
        props={{ style: styles.hidden }}
        dropDownContainerStyle={styles.list}
        scrollViewProps={{ role: 'radiogroup', 'aria-label': title, scrollEnabled: false }}
        renderListItem={({ item }) => {
          const option = item as Choice<Value>;
          return (
            <RadioRow {...option} checked={option.value === value} onPress={() => choose(option.value)} />
          );
        }}
      />
      <View style={styles.notice}>{notice}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  list: {
    position: 'relative',
    top: 0,
    maxHeight: 1e6,
    borderWidth: 0,
    borderRadius: 0,
    backgroundColor: CLEAR,
  },
  notice: { paddingHorizontal: SPACE.lg },
});
