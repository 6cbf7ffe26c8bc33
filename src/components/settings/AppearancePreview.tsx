import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Appearance } from '../../styles/appearance';
import { BORDER, RADIUS } from '../../styles/layout';
import { CLEAR, PALETTES, type Scheme } from '../../styles/palettes';

const WIDTH = 100;
const HEIGHT = 72;
const RING = 2;

/** A screen in miniature: the header and three rows. */
function Miniature({ scheme, x, width }: { scheme: Scheme; x: number; width: number }): ReactElement {
  const { background, header, surface, outlineVariant, outline, primary } = PALETTES[scheme];
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect width={width} height={HEIGHT} fill={background} />
      <Rect width={width} height={14} fill={header} />
      {[20, 37, 54].map((y) => (
        <G key={y} transform={`translate(6 ${y})`}>
          <Rect width={width - 12} height={13} rx={4} fill={surface} stroke={outlineVariant} />
          <Rect x={4} y={5} width={width * 0.28} height={3} rx={1.5} fill={outline} />
          <Rect x={width * 0.84 - 16} y={5} width={width * 0.16} height={3} rx={1.5} fill={primary} />
        </G>
      ))}
    </G>
  );
}

export function AppearancePreview({ value, chosen }: { value: Appearance; chosen: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const schemes: Scheme[] = value === 'system' ? ['light', 'dark'] : [value];
  const width = WIDTH / schemes.length;
  return (
    <View aria-hidden style={[styles.ring, { borderColor: chosen ? colors.primary : CLEAR }]}>
      <View style={[styles.frame, { borderColor: colors.outline }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          {schemes.map((scheme, index) => (
            <Miniature key={scheme} scheme={scheme} x={index * width} width={width} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { maxWidth: 1.6 * WIDTH, padding: RING, borderWidth: RING, borderRadius: RADIUS.card + RING },
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    borderWidth: BORDER,
    borderRadius: RADIUS.card - RING,
    overflow: 'hidden',
  },
});
