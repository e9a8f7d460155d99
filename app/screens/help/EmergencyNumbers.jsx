import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SIZES, SPACING } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";

const EMERGENCY_CONTACTS = [
  { nameKey: "sos.police", number: "112", icon: "shield" },
  { nameKey: "sos.redCross", number: "140", icon: "medkit" },
  { nameKey: "sos.civilDefence", number: "125", icon: "flame" },
];

/** One card for each service. A tap anywhere on a card opens the dialer. */
export default function EmergencyNumbers() {
  const { t } = useTranslation("help");
  const { colors } = useTheme();
  const { links } = useServices();
  return EMERGENCY_CONTACTS.map(({ nameKey, number, icon }) => (
    <Card
      key={number}
      label={t("sos.call", { service: t(nameKey), number })}
      onPress={() => links.openDialer(number)}
    >
      <ListRow
        icon={icon}
        tone="danger"
        title={t(nameKey)}
        trailing={
          <Row
            gap="small"
            justify="center"
            style={[styles.number, { backgroundColor: colors.danger }]}
          >
            <Icon name="call" size={17} color="white" />
            <Text variant="button" color="white">
              {number}
            </Text>
          </Row>
        }
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  number: {
    minWidth: 88,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.pill,
  },
});
