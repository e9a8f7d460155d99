import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Column from "../../../components/layout/Column";
import Text from "../../../components/text/Text";
import { formatQrToken } from "../../../utils/qrToken";

const CODE_SIZE = 224;
const QUIET_ZONE = 20;

export default function ReservationCode({ qrToken }) {
  const { t } = useTranslation("rewards");
  return (
    <Column align="center">
      <View accessible role="img" aria-label={t("reservation.qrCode")}>
        <QRCode value={qrToken} size={CODE_SIZE} quietZone={QUIET_ZONE} ecl="Q" />
      </View>
      <Text variant="heading" isLeftToRight isCentered selectable style={styles.token}>
        {formatQrToken(qrToken)}
      </Text>
      <Text variant="secondary" isCentered>
        {t("reservation.instruction")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  token: { letterSpacing: 2 },
});
