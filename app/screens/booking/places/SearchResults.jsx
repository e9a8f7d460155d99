import { skipToken } from "@reduxjs/toolkit/query";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { useSearchPlacesQuery } from "../../../api/generated/endpoints";
import SearchIllustration from "../../../components/art/SearchIllustration";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import ErrorState from "../../../components/status/ErrorState";
import Skeleton from "../../../components/status/Skeleton";
import Spinner from "../../../components/status/Spinner";
import ListHeading from "./ListHeading";
import SearchEmptyState from "./SearchEmptyState";
import SearchResultRow from "./SearchResultRow";
import { getCoordinate } from "./places";

/** Requests `debouncedQuery`, which may be null, and highlights the words of `query`. */
export default function SearchResults({ query, debouncedQuery, origin, onSelect }) {
  const { t } = useTranslation("places");
  // Unlike `currentData`, `data` keeps the previous results while `debouncedQuery` is loading.
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    debouncedQuery ? { query: debouncedQuery, ...(origin && getCoordinate(origin)) } : skipToken,
    { refetchOnMountOrArgChange: false },
  );
  const isSearching = isFetching || query !== debouncedQuery;
  const places = data?.items ?? [];

  if (error && !isSearching) return <ErrorState error={error} onRetry={refetch} isCompact />;
  if (places.length === 0 && isSearching) return <Skeleton />;
  if (places.length === 0) {
    return (
      <SearchEmptyState
        Illustration={SearchIllustration}
        title={t("search.emptyTitle")}
        message={t("search.emptyMessage")}
      />
    );
  }

  return (
    <Column gap="small">
      <Row justify="space-between">
        <ListHeading title={t("search.results")} />
        {isSearching && <Spinner />}
      </Row>
      {places.map((place, index) => (
        <Fragment key={`${place.name}:${place.area}`}>
          {index > 0 && <Divider />}
          <SearchResultRow
            place={place}
            query={query}
            origin={origin}
            onPress={() => onSelect(place)}
          />
        </Fragment>
      ))}
    </Column>
  );
}
