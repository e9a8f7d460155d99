import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import LinkRow from "../../components/lists/LinkRow";
import ListRow from "../../components/lists/ListRow";
import { useServerNow } from "../../hooks/useServerNow";
import { selectHandoversOfDay } from "../../store/counter/counterSlice";
import HandoverSheet from "./HandoverSheet";

/** The counter's `store`. If there are handovers today, pressing it opens HandoverSheet. */
export default function StoreRow({ store }) {
  const { t } = useTranslation("counter");
  const nowMs = useServerNow();
  const handovers = useSelector((state) => selectHandoversOfDay(state, nowMs), shallowEqual);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (handovers.length === 0) {
    return <ListRow icon="storefront" tone="brand" title={store.name} subtitle={t("storeHint")} />;
  }
  return (
    <>
      <LinkRow
        icon="storefront"
        title={store.name}
        subtitle={t("handovers.count", { count: handovers.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HandoverSheet handovers={handovers} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
