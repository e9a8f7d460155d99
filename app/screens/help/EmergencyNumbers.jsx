import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Touchable from "../../components/buttons/Touchable";
import Row from "../../components/layout/Row";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";

const EMERGENCY_CONTACTS = [
  { nameKey: "sos.police", number: "112" },
  { nameKey: "sos.redCross", number: "140" },
  { nameKey: "sos.civilDefence", number: "125" },
];

/** One tile for each service. A tap opens the dialer with its number. */
export default function EmergencyNumbers() {
  const { t } = useTranslation("help");
  const { colors } = useTheme();
  const { links } = useServices();
  return (
    <Row gap="small" align="stretch">
      {EMERGENCY_CONTACTS.map(({ nameKey, number }) => (
        <Touchable
          key={number}
          label={t("sos.call", { service: t(nameKey), number })}
          onPress={() => links.openDialer(number)}
          style={[styles.tile, { backgroundColor: colors.dangerFill }]}
        >
          <Row gap="tiny">
            <Icon name="call" size={16} color="dangerText" />
            <Text variant="figure" color="dangerText">
              {number}
            </Text>
          </Row>
          <Text variant="secondary" color="dangerText" isCentered>
            {t(nameKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
});
