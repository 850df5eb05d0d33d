import type { LucideIcon } from 'lucide-react-native';
import { createContext, memo, type ReactNode, use, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Touchable } from '@/components/button/Touchable';
import { BUTTON_TONES, type ButtonTone } from '@/components/button/tones';
import { Icon } from '@/components/Icon';
import { useSwipeGesture } from '@/components/list/useSwipeGesture';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

const ACTION_WIDTH = 72;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: ButtonTone;
  onPress: () => void;
}

function SwipeActionButton({ label, icon, tone, onPress }: SwipeAction) {
  const colors = useColors();
  const { background, text } = BUTTON_TONES[tone];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={text} size={18} />
      <Text
        variant="smallStrong"
        color={text}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

// The content reaches the frame through a context instead of props, so that recycling the
// row for another item does not render the gesture detector and reattach its gesture.
const ContentContext = createContext<ReactNode>(null);

function Content() {
  return use(ContentContext);
}

interface SwipeFrameProps {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
}

const SwipeFrame = memo(function SwipeFrame({ gesture, offsetX }: SwipeFrameProps) {
  const colors = useColors();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ backgroundColor: colors.surface }, offsetStyle]}>
        <Content />
      </Animated.View>
    </GestureDetector>
  );
});

interface SwipeableRowProps {
  itemId: string;
  actions: SwipeAction[];
  children: (isSwiped: boolean) => ReactNode;
}

/** Not ReanimatedSwipeable, which mounts six animated views and two gestures per row. */
export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps) {
  const { gesture, offsetX, isSwiped, closeRow } = useSwipeGesture(
    actions.length * ACTION_WIDTH
  );
  const previousItemIdRef = useRef(itemId);

  useEffect(() => {
    const isRecycled = previousItemIdRef.current !== itemId;
    previousItemIdRef.current = itemId;
    if (isRecycled && isSwiped) closeRow();
  }, [itemId, isSwiped, closeRow]);

  function runAction(action: SwipeAction) {
    closeRow();
    action.onPress();
  }

  // A tap on a swiped row only closes it.
  const content = (
    <>
      {children(isSwiped)}
      {isSwiped && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closeRow}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );

  return (
    <ContentContext value={content}>
      {isSwiped && (
        <View style={[StyleSheet.absoluteFill, styles.actions]}>
          {actions.map((action) => (
            <SwipeActionButton
              key={action.label}
              {...action}
              onPress={() => runAction(action)}
            />
          ))}
        </View>
      )}
      <SwipeFrame gesture={gesture} offsetX={offsetX} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
