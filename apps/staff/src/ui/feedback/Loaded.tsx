import { use, type ReactNode } from 'react';
import { ErrorWording } from '../forms/ErrorWording';
import { ErrorState, LoadingState } from './States';

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return <ErrorState message={use(ErrorWording)(error)} onRetry={onRetry} />;
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Shows what has been loaded, even if stale, and otherwise the wait or the failure. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <Failure error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
