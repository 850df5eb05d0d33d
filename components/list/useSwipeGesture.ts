import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SNAP_ANIMATION = { duration: 180 };
/** A released row snaps according to where its velocity takes it in this time. */
const PROJECTION_SECONDS = 0.05;

const swipedRowClosers = new Set<() => void>();

/** Drags a row to the left by up to `openWidth`, and snaps it open or closed. */
export function useSwipeGesture(openWidth: number) {
  const offsetX = useSharedValue(0);
  // True from the start of a drag until the row has closed again.
  const [isSwiped, setIsSwiped] = useState(false);

  const closeRow = useCallback(() => {
    'worklet';
    offsetX.set(
      withTiming(0, SNAP_ANIMATION, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setIsSwiped, false);
      })
    );
  }, [offsetX]);

  // Swiping a row closes the others.
  useEffect(() => {
    if (!isSwiped) return;
    for (const closeOtherRow of swipedRowClosers) closeOtherRow();
    swipedRowClosers.add(closeRow);
    return () => {
      swipedRowClosers.delete(closeRow);
    };
  }, [isSwiped, closeRow]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('row-swipe')
        .activeOffsetX([-10, 10])
        .onStart(() => {
          'worklet';
          scheduleOnRN(setIsSwiped, true);
        })
        .onChange(({ changeX }) => {
          'worklet';
          offsetX.set(clamp(offsetX.get() + changeX, -openWidth, 0));
        })
        .onEnd(({ velocityX }) => {
          'worklet';
          const projectedX = offsetX.get() + velocityX * PROJECTION_SECONDS;
          if (projectedX > -openWidth / 2) closeRow();
          else offsetX.set(withTiming(-openWidth, SNAP_ANIMATION));
        }),
    [offsetX, openWidth, closeRow]
  );

  return { gesture, offsetX, isSwiped, closeRow };
}
