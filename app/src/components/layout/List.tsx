import { FlashList } from '@shopify/flash-list';
import { useContext, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemCountContext, ListCell } from './ListCell';
import { BottomPaddingContext, SCREEN_MARGIN } from './Screen';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> {
  items: readonly Item[];
  /** Cells are recycled: a row must derive its state from `item`, not keep it in useState. */
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  /** `grouped` draws ListRows as one divided card, `cards` spaces Cards, `plain` adds nothing. */
  variant?: 'grouped' | 'cards' | 'plain';
  /** Starts a titled section wherever the result differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyContent?: ReactElement;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

function getGroupedClassName(isFirst: boolean, isLast: boolean): string {
  const top = isFirst ? 'rounded-t-card border-t' : '';
  const bottom = isLast ? 'rounded-b-card border-b' : '';
  return `border-x border-line bg-card px-4 ${top} ${bottom}`;
}

/** The virtualised body of a Screen or BottomSheet. */
export function List<Item>(props: ListProps<Item>) {
  const { items, renderItem, getKey, variant = 'grouped', getSectionTitle, header, footer } = props;
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(props.onRefresh);
  const itemCountRef = useRef(items.length);

  useLayoutEffect(() => {
    itemCountRef.current = items.length;
  }, [items.length]);

  function isSectionBoundary(item: Item, neighbor: Item | undefined): boolean {
    return neighbor === undefined || getSectionTitle?.(item) !== getSectionTitle?.(neighbor);
  }

  function renderCell({ item, index }: { item: Item; index: number }) {
    const isFirst = isSectionBoundary(item, items[index - 1]);
    const isLast = isSectionBoundary(item, items[index + 1]);

    return (
      <View>
        {isFirst && getSectionTitle && (
          <View className="pb-3">
            <SectionHeader title={getSectionTitle(item)} />
          </View>
        )}
        {variant === 'grouped' ? (
          <View className={getGroupedClassName(isFirst, isLast)}>
            <View className={isFirst ? '' : 'border-t border-line'}>{renderItem(item, index)}</View>
          </View>
        ) : (
          <View className={variant === 'cards' ? 'pb-2.5' : ''}>{renderItem(item, index)}</View>
        )}
      </View>
    );
  }

  return (
    <View className="-mx-4 flex-1">
      <ItemCountContext value={itemCountRef}>
        <FlashList
          data={items}
          renderItem={renderCell}
          CellRendererComponent={ListCell}
          keyExtractor={getKey}
          ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
          ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
          ListEmptyComponent={props.emptyContent}
          refreshControl={refreshControl}
          onEndReached={props.onEndReached}
          // The default anchors the scroll position, which hides an item inserted at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        />
      </ItemCountContext>
    </View>
  );
}
