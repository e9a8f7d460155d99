import ListRow from "../../../components/lists/ListRow";
import Text from "../../../components/text/Text";
import { getLocalizedText } from "../../../utils/format";
import { splitByMatches } from "./highlighting";
import { formatDistanceFrom, getPlaceName } from "./places";

const KIND_ICONS = {
  street: "trail-sign",
  airport: "airplane",
  health: "medkit",
  education: "school",
  shop: "bag-handle",
  food: "restaurant",
  hotel: "bed",
};

export default function SearchResultRow({ place, query, origin, onPress }) {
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
