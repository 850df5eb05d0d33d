import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  memo,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Touchable } from '@/components/button/Touchable';
import { BUTTON_TONES, type ButtonTone } from '@/components/button/tones';
import { Icon } from '@/components/Icon';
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

// The row's content reaches Swipeable through a context instead of props, so that
// recycling the row for another item does not rebuild its gestures and animated views.
const SlotContext = createContext<Partial<Record<'content' | 'actions', ReactNode>>>({});

function Slot({ name }: { name: 'content' | 'actions' }) {
  return use(SlotContext)[name];
}

interface SwipeFrameProps {
  swipeableRef: RefObject<SwipeableMethods | null>;
  onSwipedChange: (isSwiped: boolean) => void;
}

const SwipeFrame = memo(function SwipeFrame({
  swipeableRef,
  onSwipedChange,
}: SwipeFrameProps) {
  const colors = useColors();
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <Slot name="actions" />}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <Slot name="content" />
    </Swipeable>
  );
});

interface SwipeableRowProps {
  itemId: string;
  actions: SwipeAction[];
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const previousItemIdRef = useRef(itemId);
  const [isSwiped, setIsSwiped] = useState(false);

  useEffect(() => {
    const isRecycled = previousItemIdRef.current !== itemId;
    previousItemIdRef.current = itemId;
    if (isRecycled && isSwiped) swipeableRef.current?.close();
  }, [itemId, isSwiped]);

  function runAction(action: SwipeAction) {
    swipeableRef.current?.close();
    action.onPress();
  }

  // The buttons mount on the first drag, which keeps closed rows cheap to render.
  const actionButtons = (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isSwiped &&
        actions.map((action) => (
          <SwipeActionButton
            key={action.label}
            {...action}
            onPress={() => runAction(action)}
          />
        ))}
    </View>
  );

  return (
    <SlotContext value={{ content: children(isSwiped), actions: actionButtons }}>
      <SwipeFrame swipeableRef={swipeableRef} onSwipedChange={setIsSwiped} />
    </SlotContext>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
