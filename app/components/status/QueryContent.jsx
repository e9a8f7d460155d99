import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";

/** Renders `children(data)` once `query` has data, and until then `skeleton` or the error. */
export default function QueryContent({ query, skeleton = <Skeleton />, isCompact, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return skeleton;
}
