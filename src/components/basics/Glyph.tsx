import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ColorRole } from '../../styles/palettes';

const DISC = 'M8 1a7 7 0 1 0 0 14A7 7 0 0 0 8 1z';
const HOLE = 'M8 2.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11z';

// Filled even-odd. The statuses are a full, a half and an empty disc, so they differ without colour.
const PATHS = {
  paid: `${DISC}M6.9 11.3 3.9 8.3 5 7.2l1.9 1.9L11 5l1.1 1.1z`,
  partial: `${DISC}M8 2.5a5.5 5.5 0 0 1 0 11z`,
  unpaid: `${DISC}${HOLE}M7.2 4.5h1.6V9H7.2zM7.2 10h1.6v1.6H7.2z`,
  returned: 'M6 2 2 6l4 4 1.1-1.1L5 6.8h4.5a2.7 2.7 0 0 1 0 5.4H4v1.6h5.5a4.3 4.3 0 0 0 0-8.6H5l2.1-2.1z',
  lock: 'M8 1a3.5 3.5 0 0 0-3.5 3.5V6H4a1.5 1.5 0 0 0-1.5 1.5v6A1.5 1.5 0 0 0 4 15h8a1.5 1.5 0 0 0 1.5-1.5v-6A1.5 1.5 0 0 0 12 6h-.5V4.5A3.5 3.5 0 0 0 8 1zM6 6V4.5a2 2 0 0 1 4 0V6zM8 9a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3z',
};

interface GlyphProps {
  name: keyof typeof PATHS;
  size: number;
  color: ColorRole;
}

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden testID={`glyph-${name}`}>
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Path d={PATHS[name]} fill={colors[color]} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
