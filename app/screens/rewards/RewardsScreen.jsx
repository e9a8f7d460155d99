import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useListGiftsQuery } from "../../api/generated/endpoints";
import { PAGED_LISTS } from "../../api/generated/pagedLists";
import SegmentedControl from "../../components/buttons/SegmentedControl";
import Screen from "../../components/screen/Screen";
import { SPACING } from "../../constants/theme";
import { usePagedList } from "../../hooks/usePagedList";
import { useRefetchOnReturn } from "../../hooks/useRefetchOnReturn";
import { selectUser } from "../../store/core/sessionSlice";
import GiftsTab from "./GiftsTab";
import PointsTab from "./PointsTab";

const TABS = ["points", "gifts"];

export default function RewardsScreen() {
  const { t } = useTranslation("rewards");
  const [tab, setTab] = useState("points");
  const user = useSelector(selectUser);
  const ledger = usePagedList(PAGED_LISTS.listPointsEntries);
  const giftsQuery = useListGiftsQuery();
  useRefetchOnReturn(giftsQuery.refetch, tab === "gifts");
  const catalogue = { ...giftsQuery, items: giftsQuery.currentData?.items };

  return (
    <Screen header={{ title: t("title"), navigationButton: "menu" }} isScrollable={false}>
      <SegmentedControl
        label={t("title")}
        options={TABS.map((value) => ({ value, title: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === "points" ? (
        <PointsTab user={user} ledger={ledger} gifts={catalogue.items} />
      ) : (
        <GiftsTab catalogue={catalogue} pointsBalance={user.pointsBalance} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.small },
});
