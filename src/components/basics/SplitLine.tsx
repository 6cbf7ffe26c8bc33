import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../styles/layout';

/** One child at the start and one at the end. Where they do not fit side by side, the second drops a line. */
export function SplitLine({ children, style, ...props }: ViewProps): ReactElement {
  const [start, end] = Children.toArray(children);
  return (
    <View {...props} style={[styles.line, style]}>
      <View style={styles.start}>{start}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  start: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start' },
});
