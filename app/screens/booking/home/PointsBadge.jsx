import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Touchable from "../../../components/buttons/Touchable";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SHADOWS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { selectUser } from "../../../store/core/sessionSlice";
import { formatNumber, formatPoints } from "../../../utils/format";

export default function PointsBadge() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { pointsBalance } = useSelector(selectUser);
  return (
    <Touchable
      label={formatPoints(pointsBalance)}
      onPress={() => navigation.navigate("Rewards")}
      style={[styles.badge, { backgroundColor: colors.floating }]}
    >
      <Row gap="small">
        <Icon name="gift" size={18} color="brand" />
        <Text variant="label" weight="bold">
          {formatNumber(pointsBalance)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
});
