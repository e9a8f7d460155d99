import { useTranslation } from "react-i18next";
import { useListStoresQuery } from "../../../api/generated/endpoints";
import ShutteredStoreIllustration from "../../../components/art/ShutteredStoreIllustration";
import Button from "../../../components/buttons/Button";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import OrderForm from "./OrderForm";

export default function NewOrderScreen({ navigation }) {
  const { t } = useTranslation("orders");
  const branchesQuery = useListStoresQuery();
  const branches = branchesQuery.currentData?.items ?? [];

  if (branches.length > 0) return <OrderForm branches={branches} />;
  return (
    <Screen header={{ title: t("form.title") }}>
      <QueryContent query={branchesQuery}>
        {() => (
          <EmptyState
            illustration={<ShutteredStoreIllustration />}
            title={t("noBranch.title")}
            message={t("noBranch.message")}
          >
            <Button
              title={t("noBranch.contact")}
              isCompact
              onPress={() => navigation.replace("NewTicket")}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
