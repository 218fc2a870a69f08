import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { PagedItems } from '@/hooks/usePagedList';

import { Placeholders } from './Placeholders';

interface Props<Item> {
  list: PagedItems<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** A card's usual height, and how much of the screen's is not the cards'. Only those that fit are drawn at first. */
  heights: { card: number; others: number };
}

const CONTENT = 'grow px-4 pb-3 pt-1';

const idOf = ({ id }: { id: string }): string => id;

/** Cards that load as they are scrolled to; only those near the screen are kept drawn. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { list, renderItem, header, empty, heights } = props;
  const screenful = Math.max(1, Math.ceil((useWindowDimensions().height - heights.others) / heights.card));
  // With nothing to show yet, the list would only be built twice.
  if (!list.items && !header) {
    return (
      <View className={CONTENT}>
        <Placeholders />
      </View>
    );
  }
  return (
    <FlatList
      data={list.items}
      keyExtractor={idOf}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      strictMode
      initialNumToRender={screenful}
      maxToRenderPerBatch={5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={list.items ? empty : <Placeholders />}
      className="flex-1"
      contentContainerClassName={CONTENT}
    />
  );
}
