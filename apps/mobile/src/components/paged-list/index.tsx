import type { Page } from '@fullchair/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/button';
import { Hairline } from '@/components/card';
import { Loaded } from '@/components/loaded';
import { useBottomRoom } from '@/components/screen';
import type { PagedQuery } from '@/hooks/services/api/use-api-pages';

interface ListProps<Item> {
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** Rows have dividers between them. Cards have space. */
  hasCards?: boolean;
}

function Space(): ReactNode {
  return <View className="h-3" />;
}

export function List<Item>({
  items,
  onEnd,
  footer,
  keyOf,
  renderItem,
  header,
  empty,
  hasCards,
}: ListProps<Item> & { items: Item[]; onEnd?(): void; footer?: ReactElement | null }): ReactNode {
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={hasCards ? Space : Hairline}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEnd}
      windowSize={7}
      maxToRenderPerBatch={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 24, paddingBottom: useBottomRoom() }}
    />
  );
}

export function MorePages({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      look="quiet"
      label={t('common.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

export function loadMore(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

export function PagedList<Item>({
  query,
  ...list
}: ListProps<Item> & { query: PagedQuery<Page<Item>> }): ReactNode {
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <List
          {...list}
          items={pages.flatMap(({ items }) => items)}
          onEnd={() => loadMore(query)}
          footer={<MorePages query={query} />}
        />
      )}
    </Loaded>
  );
}
