import { useTranslation } from "react-i18next";
import { SavedPlaceKind } from "../../../api/generated/enums";
import { SavedPlaceIllustration } from "../../../components/art/placeIllustrations";
import Button from "../../../components/buttons/Button";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Icon from "../../../components/text/Icon";
import { formatAddress } from "../../../utils/format";
import {
  getSavedPlaceTitle,
  includeUnsetPlaces,
  SAVED_PLACE_ICONS,
  useSavedPlaces,
} from "./savedPlaces";

export default function SavedPlacesScreen({ navigation }) {
  const { t } = useTranslation("places");
  const query = useSavedPlaces();

  function openPlace(savedPlace) {
    if (savedPlace.id) navigation.navigate("SavedPlaceForm", { savedPlace });
    else navigation.navigate("AddressSearch", { savedPlace });
  }

  function renderRow(savedPlace) {
    const { id, kind, names, areas } = savedPlace;
    return (
      <ListRow
        key={id ?? kind}
        icon={SAVED_PLACE_ICONS[kind]}
        title={getSavedPlaceTitle(savedPlace)}
        subtitle={id ? formatAddress(names, areas) : t("saved.unset")}
        trailing={<Icon name={id ? "chevron-forward" : "add"} size={20} color="textSecondary" />}
        onPress={() => openPlace(savedPlace)}
      />
    );
  }

  return (
    <Screen
      header={{ title: t("saved.title") }}
      footer={
        <Button
          title={t("saved.add")}
          icon="add"
          onPress={() => openPlace({ kind: SavedPlaceKind.OTHER })}
        />
      }
    >
      <QueryContent query={query}>
        {({ items }) => (
          <>
            <RowList>{includeUnsetPlaces(items).map(renderRow)}</RowList>
            {items.length === 0 && (
              <EmptyState
                illustration={<SavedPlaceIllustration />}
                title={t("saved.emptyTitle")}
                message={t("saved.emptyMessage")}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
