import { skipToken } from "@reduxjs/toolkit/query";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { useSearchPlacesQuery } from "../../api/generated/endpoints";
import { getLocalizedText } from "../../utils/format";
import { SearchIllustration } from "../art/placeIllustrations";
import Column from "../layout/Column";
import Divider from "../layout/Divider";
import Row from "../layout/Row";
import ListRow from "../lists/ListRow";
import ErrorState from "../status/ErrorState";
import Skeleton from "../status/Skeleton";
import Spinner from "../status/Spinner";
import Text from "../text/Text";
import ListHeading from "./ListHeading";
import SearchEmptyState from "./SearchEmptyState";
import { splitByMatches } from "./highlighting";
import { formatDistanceFrom, getCoordinate, getPlaceName } from "./places";

const KIND_ICONS = {
  street: "trail-sign",
  airport: "airplane",
  health: "medkit",
  education: "school",
  shop: "bag-handle",
  food: "restaurant",
  hotel: "bed",
};

function SearchResultRow({ place, query, origin, onPress }) {
  const title = splitByMatches(getPlaceName(place), query).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} variant="label" color="brandText">
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return (
    <ListRow
      icon={KIND_ICONS[place.kind] ?? "location"}
      title={title}
      subtitle={getLocalizedText(place.areas)}
      trailing={<Text variant="secondary">{formatDistanceFrom(origin, place)}</Text>}
      onPress={onPress}
    />
  );
}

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
    const problem = data?.problem;
    return (
      <SearchEmptyState
        Illustration={SearchIllustration}
        title={t(problem ? `search.problems.${problem}.title` : "search.emptyTitle")}
        message={t(problem ? `search.problems.${problem}.message` : "search.emptyMessage")}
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
