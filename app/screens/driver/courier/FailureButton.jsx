import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";

export default function FailureButton({ delivery }) {
  const { t } = useTranslation("courier");
  const navigation = useNavigation();
  return (
    <Button
      title={t("failure.title")}
      variant="dangerLink"
      isCompact
      onPress={() => navigation.navigate("DeliveryFailure", { deliveryId: delivery.id })}
    />
  );
}
