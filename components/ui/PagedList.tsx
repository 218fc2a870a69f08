import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { PagedItems } from '@/hooks/usePagedList';

import { Placeholders } from './Placeholders';

interface Props<Item> {
  list: PagedItems<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

const idOf = ({ id }: { id: string }): string => id;

/** Cards that load as they are scrolled to; only those near the screen are kept drawn. */
export function PagedList<Item extends { id: string }>({ list, renderItem, header, empty }: Props<Item>): ReactElement {
  return (
    <FlatList
      data={list.items}
      keyExtractor={idOf}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={list.items ? empty : <Placeholders />}
      className="flex-1"
      contentContainerClassName="grow px-4 pb-3 pt-1"
    />
  );
}
