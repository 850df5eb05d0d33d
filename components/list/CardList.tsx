import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react';
import { ScreenList, type ScreenListProps } from '@/components/layout/ScreenList';
import { ListCell, type ListCellProps } from '@/components/list/ListCell';

// The header is the list's first item. FlashList does not count a ListHeaderComponent
// towards the viewport, and would render a screenful of invisible rows below a tall one.
const HEADER = 'header';

// A context keeps `renderItem` stable, so that a new header does not render the rows again.
const HeaderContext = createContext<ReactNode>(null);

function Header() {
  return use(HeaderContext);
}

interface CardListRowProps<Item> extends Omit<ListCellProps, 'children'> {
  item: Item;
  renderRow: (item: Item) => ReactNode;
}

function CardListRowView<Item>({
  item,
  renderRow,
  ...cellProps
}: CardListRowProps<Item>) {
  return <ListCell {...cellProps}>{renderRow(item)}</ListCell>;
}

// The cast keeps the type parameter, which memo drops.
const CardListRow = memo(CardListRowView) as typeof CardListRowView;

interface CardListProps<Item>
  extends Pick<ScreenListProps<Item>, 'scrollResetKey' | 'drawDistance'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** With a stable identity, only changed rows render again. */
  renderRow: (item: Item) => ReactNode;
  header: ReactElement;
  isFullWidth?: boolean;
}

/** A virtualized list whose rows form one card below a header. */
export function CardList<Item extends object>({
  items,
  getKey,
  renderRow,
  header,
  isFullWidth,
  ...listProps
}: CardListProps<Item>) {
  const data = useMemo(() => [HEADER, ...items] as const, [items]);
  const lastIndex = data.length - 1;
  return (
    <HeaderContext value={header}>
      <ScreenList<Item | typeof HEADER>
        {...listProps}
        data={data}
        getItemType={(item) => (item === HEADER ? HEADER : 'row')}
        keyExtractor={(item) => (item === HEADER ? HEADER : `row:${getKey(item)}`)}
        renderItem={({ item, index }) =>
          item === HEADER ? (
            <Header />
          ) : (
            <CardListRow
              item={item}
              renderRow={renderRow}
              isFullWidth={isFullWidth}
              isFirst={index === 1}
              isLast={index === lastIndex}
            />
          )
        }
      />
    </HeaderContext>
  );
}
