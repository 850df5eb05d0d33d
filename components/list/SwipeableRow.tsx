import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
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

interface SwipeableRowProps {
  itemId: string;
  actions: SwipeAction[];
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  // Stable callbacks, because Swipeable rebuilds its gestures when they change.
  const handleOpen = useCallback(() => setOpenItemId(itemId), [itemId]);
  const handleClose = useCallback(() => setOpenItemId(null), []);

  useEffect(() => {
    const isRecycledWhileOpen = openItemId !== null && openItemId !== itemId;
    if (!isRecycledWhileOpen) return;
    swipeableRef.current?.reset();
    setOpenItemId(null);
  }, [itemId, openItemId]);

  // The buttons mount on the first drag, which keeps closed rows cheap to render.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {openItemId === itemId &&
        actions.map((action) => (
          <SwipeActionButton
            key={action.label}
            {...action}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableClose={handleClose}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children(openItemId !== null)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
