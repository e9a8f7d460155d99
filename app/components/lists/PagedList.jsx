import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import ErrorState from "../status/ErrorState";
import QueryContent from "../status/QueryContent";
import Skeleton from "../status/Skeleton";
import Spinner from "../status/Spinner";

function PageStatus({ list }) {
  if (list.isFetchingNextPage) return <Spinner />;
  if (!list.isError || !list.hasNextPage) return null;
  return <ErrorState error={list.error} onRetry={list.fetchNextPage} isCompact />;
}

/** A virtualised list of a usePagedList result, with all of its states and pull to refresh. */
export default function PagedList({ list, emptyState, ...flatListProps }) {
  const paddingBottom = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (list.hasNextPage && !list.isFetching && !list.isError) list.fetchNextPage();
  }

  return (
    <FlatList
      tabIndex={0}
      data={list.items}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <QueryContent query={list} skeleton={<Skeleton columnCount={flatListProps.numColumns} />}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={<PageStatus list={list} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
  },
});
