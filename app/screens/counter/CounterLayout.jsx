import { useTranslation } from "react-i18next";
import ListRow from "../../components/ListRow";
import QueryContent from "../../components/QueryContent";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";

/** The header and the store's name, above each step of the scanner. */
export default function CounterLayout({ storeQuery, footer, children }) {
  const { t } = useTranslation("counter");
  return (
    <Screen header={{ title: t("title"), navigationButton: "menu" }} footer={footer}>
      <QueryContent
        query={storeQuery}
        skeleton={<Skeleton rowCount={1} rowHeight={43} />}
        isCompact
      >
        {(store) => (
          <ListRow icon="storefront" tone="brand" title={store.name} subtitle={t("storeHint")} />
        )}
      </QueryContent>
      {children}
    </Screen>
  );
}
