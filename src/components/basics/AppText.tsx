import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTextStyle } from '../../hooks/useTextStyle';
import type { ColorRole } from '../../styles/palettes';
import type { TypeVariant } from '../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  /** A `detail` is the quieter colour unless it says otherwise. */
  color?: ColorRole;
  centered?: boolean;
  maxSize?: number;
  children: ReactNode;
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'body', color, centered, maxSize, style, ...text } = props;
  const role = color ?? (variant === 'detail' ? 'onSurfaceVariant' : 'onSurface');
  const look = { color: useAppTheme().colors[role], maxWidth: '100%' } as const;
  const type = useTextStyle(variant, maxSize);
  return (
    <Text
      {...text}
      allowFontScaling={false}
      style={[type, look, centered && { textAlign: 'center' }, style]}
    />
  );
}
