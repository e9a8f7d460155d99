import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import Icon from "../../../components/text/Icon";
import IconTile from "../../../components/text/IconTile";
import Text from "../../../components/text/Text";
import { RADII, SIZES, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import {
  getSavedPlaceTitle,
  includeUnsetPlaces,
  SAVED_PLACE_ICONS,
  useSavedPlaces,
} from "../saved/savedPlaces";

export default function SavedPlaceShortcuts({ isDisabled, onSelect }) {
  const { t } = useTranslation("places");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const query = useSavedPlaces();

  function renderCard(savedPlace) {
    const { id, kind } = savedPlace;
    return (
      <Card
        key={id ?? kind}
        isDisabled={isDisabled}
        onPress={() =>
          id ? onSelect(savedPlace) : navigation.navigate("AddressSearch", { savedPlace })
        }
        style={styles.card}
      >
        <Row gap="small">
          <IconTile name={SAVED_PLACE_ICONS[kind]} tone={id ? "brand" : "neutral"} size={36} />
          <Column style={styles.text}>
            <Text variant="label" numberOfLines={1}>
              {getSavedPlaceTitle(savedPlace)}
            </Text>
            {!id && <Text variant="caption">{t("saved.addShort")}</Text>}
          </Column>
        </Row>
      </Card>
    );
  }

  return (
    <QueryContent query={query} skeleton={<Skeleton rowCount={1} />} isCompact>
      {({ items }) => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          style={styles.row}
          contentContainerStyle={styles.cards}
        >
          {includeUnsetPlaces(items).map(renderCard)}
          <Touchable
            label={t("saved.title")}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate("SavedPlaces")}
            style={[styles.addCard, { borderColor: colors.brand }]}
          >
            <Icon name="add" color="brandText" />
          </Touchable>
        </ScrollView>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  cards: { flexGrow: 1, gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  card: { flexGrow: 1, paddingHorizontal: SPACING.small, paddingVertical: SPACING.tiny },
  text: { maxWidth: 140 },
  addCard: {
    width: SIZES.button,
    minHeight: SIZES.button,
    alignItems: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.card,
  },
});
