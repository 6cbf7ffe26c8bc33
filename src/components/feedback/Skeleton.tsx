import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, Platform, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslate } from '../../hooks/useLocale';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { RADIUS, SPACE } from '../../styles/layout';
import { Card } from '../basics/Card';

const FADE_MS = 700;

/** Makes its bars fade and return, unless the system asks for reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslate();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: FADE_MS,
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      });
    const breathing = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    breathing.start();
    return () => {
      breathing.stop();
      opacity.setValue(1);
    };
  }, [opacity, still]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{ opacity }}>
      {children}
    </Animated.View>
  );
}

export function Bar({ width, height = 16 }: { width: DimensionValue; height?: number }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.bar, { width, height, backgroundColor: colors.surfaceVariant }]} />;
}

export function CardSkeleton({ lines }: { lines: number }): ReactElement {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: lines }, (_, index) => (
          <View key={index} style={styles.line}>
            <Bar width="35%" height={index === 0 ? 22 : 14} />
            <Bar width="25%" height={index === 0 ? 22 : 14} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

export function RowSkeletons({ count }: { count: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.line}>
            <Bar width="45%" />
            <Bar width="22%" />
          </View>
          <Bar width="60%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.chip, marginVertical: SPACE.xs },
  row: { marginBottom: SPACE.sm },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
