import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { SavedPlaceKind } from "../../../api/generated/enums";
import { SavedPlaceIllustration } from "../../../components/art/placeIllustrations";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/lists/ListRow";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Icon from "../../../components/text/Icon";
import { getLocalizedText } from "../../../utils/format";
import { joinDetails } from "../../../utils/text";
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

  function renderRow(savedPlace, index) {
    const { id, kind, names, areas } = savedPlace;
    return (
      <Fragment key={id ?? kind}>
        {index > 0 && <Divider />}
        <ListRow
          icon={SAVED_PLACE_ICONS[kind]}
          tone={id ? "brand" : "neutral"}
          title={getSavedPlaceTitle(savedPlace)}
          subtitle={
            id ? joinDetails(getLocalizedText(names), getLocalizedText(areas)) : t("saved.unset")
          }
          trailing={<Icon name={id ? "chevron-forward" : "add"} size={20} color="muted" />}
          onPress={() => openPlace(savedPlace)}
        />
      </Fragment>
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
            <Card>{includeUnsetPlaces(items).map(renderRow)}</Card>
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
