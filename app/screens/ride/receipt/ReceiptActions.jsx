import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RideState, Role } from "../../../api/generated/enums";
import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import { useServices } from "../../../hooks/useServices";
import { buildReceiptText } from "./receiptText";

/** One button of ReceiptActions' row. */
export function ReceiptButton(buttonProps) {
  return <Button variant="secondary" isCompact style={styles.button} {...buttonProps} />;
}

/** Share, for a rider's completed ride, then any further ReceiptButtons, then Get help. */
export default function ReceiptActions({ ride, children }) {
  const { t } = useTranslation("ride");
  const navigation = useNavigation();
  const { links } = useServices();
  return (
    <Row gap="small" canWrap>
      {ride.viewerRole === Role.RIDER && ride.state === RideState.COMPLETED && (
        <ReceiptButton
          title={t("receipt.share")}
          icon="share-social"
          onPress={() => links.shareText(buildReceiptText(ride))}
        />
      )}
      {children}
      <ReceiptButton
        title={t("detail.getHelp")}
        icon="help-buoy"
        onPress={() => navigation.navigate("NewTicket", { rideId: ride.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
