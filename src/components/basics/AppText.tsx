import type { ReactElement, ReactNode } from 'react';
import { type TextProps, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDirection } from '../../hooks/useLocale';
import { startAlignment } from '../../i18n/layoutDirection';
import { cardContentWidth } from '../../styles/layout';
import type { ColorRole } from '../../styles/palettes';
import { largestFittingSize, TYPE, type TypeVariant } from '../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  centered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  centered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { palette } = useAppTheme();
  const direction = useDirection();
  const textAlign = centered ? 'center' : startAlignment(direction);
  return (
    <Text
      {...props}
      style={[
        TYPE[variant],
        { color: palette[color], textAlign, writingDirection: direction, maxWidth: '100%' },
        style,
      ]}
    />
  );
}

interface FigureProps extends AppTextProps {
  children: string;
  /** The room that it has; a card's by default. */
  width?: number;
  /** Figures that stand beside it, and so share its size. */
  peers?: string;
}

/** Text that holds amounts. Rather than break or clip one, it shrinks until the longest fits. */
export function Figure({ variant = 'body', width, peers, style, ...props }: FigureProps): ReactElement {
  const window = useWindowDimensions();
  const { fontSize, lineHeight } = TYPE[variant];
  const largest = largestFittingSize(peers ?? props.children, width ?? cardContentWidth(window.width));
  const scale = Math.min(window.fontScale, largest / fontSize);
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return <AppText {...props} variant={variant} allowFontScaling={false} style={[size, style]} />;
}
