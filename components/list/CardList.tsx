import { type ReactNode, useCallback } from 'react';
import { ScreenList, type ScreenListProps } from '@/components/layout/ScreenList';
import { ListCell } from '@/components/list/ListCell';

interface CardListProps<Item> extends Omit<ScreenListProps<Item>, 'renderItem' | 'data'> {
  data: readonly Item[];
  /** With a stable identity, only changed rows render again. */
  renderRow: (item: Item) => ReactNode;
  isFullWidth?: boolean;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item>({
  renderRow,
  isFullWidth,
  ...listProps
}: CardListProps<Item>) {
  const lastIndex = listProps.data.length - 1;
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <ListCell
        isFullWidth={isFullWidth}
        isFirst={index === 0}
        isLast={index === lastIndex}
      >
        {renderRow(item)}
      </ListCell>
    ),
    [renderRow, isFullWidth, lastIndex]
  );
  return <ScreenList {...listProps} renderItem={renderItem} />;
}
