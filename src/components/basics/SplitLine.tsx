import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { SPACE } from '../../styles/layout';

const LEAST_START_WIDTH = 96;

/** Words at the start and a figure at the end. The words give way first; then the figure drops to its own line. */
export function SplitLine({ start, end }: { start: ReactNode; end?: ReactNode }): ReactElement {
  const flexBasis = LEAST_START_WIDTH * useTextScale();
  return (
    <View style={styles.line}>
      <View style={[styles.start, { flexBasis }]}>{start}</View>
      {end && <View style={styles.end}>{end}</View>}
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
  start: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%' },
});
