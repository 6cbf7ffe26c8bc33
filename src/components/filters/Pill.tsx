import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable, type TouchableProps } from '../basics/Touchable';

interface PillProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> {
  label: string;
  onPress: () => void;
  active?: boolean;
  icon?: IconName;
  endIcon?: IconName;
}

/** A filter, filled while it narrows the list. */
export function Pill({ label, active, icon, endIcon, ...props }: PillProps): ReactElement {
  const color = active ? 'onPrimaryContainer' : 'onSurfaceVariant';
  return (
    <Touchable
      {...props}
      fill={active ? 'primaryContainer' : undefined}
      pressedFill={active ? 'surface' : undefined}
      outline={active ? 'primary' : 'outline'}
      frame={{ borderRadius: RADIUS.pill }}
      style={styles.pill}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="detail" color={color} style={styles.label}>
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={16} color={color} />}
    </Touchable>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
