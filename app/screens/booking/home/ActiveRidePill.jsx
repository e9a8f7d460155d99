import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import TukTukSide from "../../../components/art/TukTukSide";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import GradientFill from "../../../components/layout/GradientFill";
import Row from "../../../components/layout/Row";
import UnreadBadge from "../../../components/status/UnreadBadge";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from "../../../constants/theme";
import { getStageTitle } from "../../ride/live/stageText";

export default function ActiveRidePill({ ride }) {
  const { t } = useTranslation("booking");
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("LiveRide", { rideId: ride.id })}
      style={styles.pill}
    >
      <GradientFill borderRadius={RADII.dialog} />
      <Row>
        <View style={styles.disc}>
          <TukTukSide color={ride.driver.vehicleColour} width={36} />
          <UnreadBadge rideId={ride.id} />
        </View>
        <Column isFlexible>
          <Text variant="label">{getStageTitle(ride)}</Text>
          <Text variant="caption" color="text">
            {t("home.openRide")}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    padding: SPACING.small,
    paddingEnd: SPACING.medium,
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.brand,
    boxShadow: SHADOWS.brand,
  },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
