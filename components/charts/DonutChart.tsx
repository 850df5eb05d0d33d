import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { assignArcs, buildArcPath, findArcAt } from '@/components/charts/donutGeometry';
import { useHaptics } from '@/hooks/useHaptics';

const OUTER_RADIUS = 96;
const RING_WIDTH = 26;
const INNER_RADIUS = OUTER_RADIUS - RING_WIDTH;
const GAP_DEGREES = 2;
const TAP_SLOP = 12;
const CENTER_TRANSFORM = [{ translateX: OUTER_RADIUS }, { translateY: OUTER_RADIUS }];

export const DONUT_CENTER_WIDTH = 2 * INNER_RADIUS - 16;

interface DonutChartProps {
  segments: { key: string; value: number; color: string; onPress: () => void }[];
  /** Rendered in the centre. */
  children: ReactNode;
}

export function DonutChart({ segments, children }: DonutChartProps) {
  const playHaptic = useHaptics();
  const arcs = assignArcs(segments);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart((event) => {
      const x = event.x - OUTER_RADIUS;
      const y = event.y - OUTER_RADIUS;
      const distance = Math.hypot(x, y);
      if (distance < INNER_RADIUS - TAP_SLOP || distance > OUTER_RADIUS + TAP_SLOP)
        return;
      playHaptic('selection');
      findArcAt(arcs, x, y)?.onPress();
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        testID="donut-chart"
        collapsable={false}
        style={[styles.canvas, styles.frame]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Canvas style={styles.canvas}>
            <Group transform={CENTER_TRANSFORM} style="stroke" strokeWidth={RING_WIDTH}>
              {arcs.map((arc) => {
                const gapDegrees =
                  arcs.length > 1 ? Math.min(GAP_DEGREES, arc.sweepDegrees / 2) : 0;
                const path = buildArcPath(arc, OUTER_RADIUS - RING_WIDTH / 2, gapDegrees);
                return <Path key={arc.key} path={path} color={arc.color} />;
              })}
            </Group>
          </Canvas>
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 2 * OUTER_RADIUS, height: 2 * OUTER_RADIUS },
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
