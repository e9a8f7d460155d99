import { useState } from "react";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useTheme } from "../../hooks/useTheme";
import Divider from "../layout/Divider";
import ErrorState from "../status/ErrorState";
import QueryContent from "../status/QueryContent";
import Skeleton from "../status/Skeleton";
import Spinner from "../status/Spinner";

function PageStatus({ list }) {
  if (list.isFetchingNextPage) return <Spinner />;
  if (!list.isError || !list.hasNextPage) return null;
  return <ErrorState error={list.error} onRetry={list.fetchNextPage} isCompact />;
}

function RowDivider() {
  return (
    <View style={styles.divider}>
      <Divider />
    </View>
  );
}

/**
 * A virtualised list of a usePagedList result, with all of its states and pull to refresh.
 * `hasDividers` draws a hairline between rows.
 */
export default function PagedList({ list, emptyState, hasDividers, ...flatListProps }) {
  const { colors } = useTheme();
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
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          colors={[colors.brand]}
          progressBackgroundColor={colors.floating}
        />
      }
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={hasDividers ? RowDivider : undefined}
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
  divider: { paddingTop: SPACING.gap },
});
