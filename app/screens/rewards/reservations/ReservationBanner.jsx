import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { useTheme } from "../../../hooks/useTheme";
import { formatDate } from "../../../utils/dates";
import { getLocalizedText } from "../../../utils/format";

/** A shortcut to the QR code of a reservation that can be collected. */
export default function ReservationBanner({ reservation, onPress }) {
  const { t } = useTranslation("rewards");
  const { colors } = useTheme();
  return (
    <Card variant="panel" onPress={onPress} style={{ backgroundColor: colors.surfaceInverse }}>
      <Row>
        <Icon name="qr-code" size={28} color="brand" />
        <Column isFlexible>
          <Text variant="label" color="textInverse" numberOfLines={2}>
            {t("reservation.waiting", { gift: getLocalizedText(reservation.gift.name) })}
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            {t("reservation.collectBy", { date: formatDate(reservation.expiresAt) })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={20} color="textInverse" />
      </Row>
    </Card>
  );
}
