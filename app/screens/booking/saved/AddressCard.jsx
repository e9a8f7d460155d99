import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";
import MapCanvas from "../../../components/map/MapCanvas";
import Pin from "../../../components/map/Pin";
import { SPACING } from "../../../constants/theme";
import { getLocalizedText } from "../../../utils/format";
import { getPlaceName } from "../places/places";

export default function AddressCard({ address, onChange }) {
  const { t } = useTranslation("places");
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <MapCanvas focus={[address]} isInteractive={false} centerOverlay={<Pin kind="saved" />} />
      </View>
      <ListRow
        title={getPlaceName(address)}
        subtitle={getLocalizedText(address.areas)}
        trailing={
          <Button title={t("saved.change")} variant="secondary" isCompact onPress={onChange} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: "hidden" },
  map: { height: 180, marginHorizontal: -SPACING.medium },
});
