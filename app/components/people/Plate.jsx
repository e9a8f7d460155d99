import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";
import LeftToRightRow from "../layout/LeftToRightRow";
import Text from "../text/Text";

export default function Plate({ plate }) {
  const { t } = useTranslation();
  return (
    <LeftToRightRow accessible role="img" aria-label={t("plate", { plate })} style={styles.plate}>
      <View style={styles.band} />
      <Text
        variant="caption"
        weight="semiBold"
        color="text"
        isLeftToRight
        numberOfLines={1}
        style={styles.text}
      >
        {plate}
      </Text>
    </LeftToRightRow>
  );
}

const styles = StyleSheet.create({
  plate: {
    gap: 0,
    borderWidth: 1,
    borderColor: COLORS.muted,
    borderRadius: RADII.small,
    overflow: "hidden",
    backgroundColor: COLORS.surface,
  },
  band: { width: 7, alignSelf: "stretch", backgroundColor: COLORS.infoText },
  text: { paddingHorizontal: 6, paddingVertical: 1 },
});
