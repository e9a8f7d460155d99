import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import BarrierIllustration from "../../../components/art/BarrierIllustration";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/status/EmptyState";
import ApplicationLayout from "./ApplicationLayout";

/** An approved application whose user does not have the driver role. */
export default function MissingRoleView() {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  return (
    <ApplicationLayout
      footer={
        <Button title={t("help:form.title")} onPress={() => navigation.navigate("NewTicket")} />
      }
    >
      <EmptyState
        illustration={<BarrierIllustration />}
        title={t("missingRole.title")}
        message={t("missingRole.message")}
      />
    </ApplicationLayout>
  );
}
