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
import { RADII, SHADOWS, SIZES, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { getStageTitle } from "../../ride/live/stageText";

export default function ActiveRidePill({ ride }) {
  const { t } = useTranslation("booking");
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("LiveRide", { rideId: ride.id })}
      style={[styles.pill, { backgroundColor: colors.brand }]}
    >
      <GradientFill borderRadius={RADII.dialog} />
      <Row>
        <View style={[styles.disc, { backgroundColor: colors.surface }]}>
          <TukTukSide color={ride.driver.vehicleColour} width={36} />
          <UnreadBadge rideId={ride.id} />
        </View>
        <Column isFlexible>
          <Text variant="label" color="black">
            {getStageTitle(ride)}
          </Text>
          <Text variant="caption" color="black">
            {t("home.openRide")}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="black" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    padding: SPACING.small,
    paddingEnd: SPACING.medium,
    borderRadius: RADII.dialog,
    boxShadow: SHADOWS.brand,
  },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
