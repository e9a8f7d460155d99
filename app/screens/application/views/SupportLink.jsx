import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";

export default function SupportLink() {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  return (
    <Button
      title={t("askUs")}
      variant="link"
      isCompact
      onPress={() => navigation.navigate("NewTicket")}
    />
  );
}
