import { useState } from "react";
import { useTranslation } from "react-i18next";
import PointsIllustration from "../../../components/art/PointsIllustration";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import PagedList from "../../../components/lists/PagedList";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import { useServerNow } from "../../../hooks/useServerNow";
import ListHeading from "../ListHeading";
import BalanceCard from "./BalanceCard";
import EarningRulesSheet from "./EarningRulesSheet";
import InviteCard from "./InviteCard";
import LedgerRow from "./LedgerRow";

export default function PointsTab({ user, ledger, gifts }) {
  const { t } = useTranslation("rewards");
  const nowMs = useServerNow();
  const [areRulesOpen, setAreRulesOpen] = useState(false);

  return (
    <>
      <PagedList
        list={ledger}
        ListHeaderComponent={
          <Column gap="gap">
            <BalanceCard pointsBalance={user.pointsBalance} gifts={gifts} />
            <InviteCard inviteCode={user.inviteCode} />
            <ListHeading
              title={t("ledger.title")}
              action={{
                title: t("earning.open"),
                icon: "help-circle",
                onPress: () => setAreRulesOpen(true),
              }}
            />
          </Column>
        }
        renderItem={({ item }) => <LedgerRow entry={item} nowMs={nowMs} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <QueryContent query={ledger} isCompact>
            {() => (
              <EmptyState
                illustration={<PointsIllustration width={140} />}
                title={t("ledger.emptyTitle")}
                message={t("ledger.emptyMessage")}
              />
            )}
          </QueryContent>
        }
      />
      {areRulesOpen && <EarningRulesSheet onClose={() => setAreRulesOpen(false)} />}
    </>
  );
}
