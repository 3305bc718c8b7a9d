import { useLingui } from '@lingui/react/macro';
import { cloneElement, type ReactElement, type ReactNode } from 'react';
import { Failure } from '../feedback/Loaded';
import { Section } from '../layout/Section';
import { ListRow } from './ListRow';
import type { Pages } from './PagedList';

interface PagedSectionProps<Item> {
  title: string;
  pages: Pages<Item>;
  empty: string;
  /** A last row, such as one that adds an item. */
  action?: ReactNode;
  children: (item: Item) => ReactElement;
}

/** A short list among others on a page, which grows by a page at each tap. */
export function PagedSection<Item extends { id: string }>({
  title,
  pages,
  empty,
  action,
  children,
}: PagedSectionProps<Item>) {
  const { t } = useLingui();
  const { items, error, loading, hasMore } = pages;
  return (
    <Section title={title}>
      {items.map((item) => cloneElement(children(item), { key: item.id }))}
      {Boolean(error) && <Failure error={error} onRetry={pages.retry} />}
      {!error && items.length === 0 && <ListRow title={loading ? t`Loading…` : empty} />}
      {hasMore && (
        <ListRow
          icon="chevron-down"
          title={t`Show more`}
          chevron={false}
          onPress={pages.loadMore}
        />
      )}
      {action}
    </Section>
  );
}
