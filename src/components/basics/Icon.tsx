import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDirection } from '../../hooks/useLocale';
import { ABOVE_RIPPLE } from '../../hooks/useRipple';
import type { ColorRole } from '../../styles/palettes';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const MIRRORED: Partial<Record<IconName, IconName>> = {
  'arrow-left': 'arrow-right',
  'chevron-left': 'chevron-right',
  'chevron-right': 'chevron-left',
  'chevron-double-left': 'chevron-double-right',
  'chevron-double-right': 'chevron-double-left',
};

interface IconProps {
  /** As it points in English. */
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  const shown = (useDirection() === 'rtl' && MIRRORED[name]) || name;
  return (
    <MaterialCommunityIcons aria-hidden name={shown} size={size} color={colors[color]} style={ABOVE_RIPPLE} />
  );
}
