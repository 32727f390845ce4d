import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

interface QueryBoundaryProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, error or content state. Loaded data stays visible if a refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
