import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useScrollContentStyle } from '@/components/layout/useScrollContentStyle';

// By default FlashList follows the first visible item when the order changes.
const NO_SCROLL_ANCHORING = { disabled: true };
/** Draws a screenful in one layout pass instead of two rows per pass. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 120;

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
}

export function ScreenList<Item>({
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentStyle = useScrollContentStyle();

  useEffect(() => {
    if (scrollResetKey === undefined) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
