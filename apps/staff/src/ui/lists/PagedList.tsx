import { Failure } from '../feedback/Loaded';
import { DataList, type DataListProps } from './DataList';

export interface Pages<Item> {
  items: readonly Item[];
  error: unknown;
  loading: boolean;
  hasMore?: boolean;
  loadMore: () => void;
  retry: () => void;
}

type PagedListProps<Item> = Omit<DataListProps<Item>, 'items' | 'keyOf'> & { pages: Pages<Item> };

/** A DataList of records that come from the server page by page. */
export function PagedList<Item extends { id: string }>({
  pages,
  empty,
  ...list
}: PagedListProps<Item>) {
  return (
    <DataList
      {...list}
      items={pages.items}
      keyOf={(item) => item.id}
      loading={pages.loading}
      onEndReached={pages.loadMore}
      empty={pages.error ? <Failure error={pages.error} onRetry={pages.retry} /> : empty}
    />
  );
}
