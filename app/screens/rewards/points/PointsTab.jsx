import { useState } from "react";
import { useTranslation } from "react-i18next";
import Column from "../../../components/Column";
import Divider from "../../../components/Divider";
import EmptyState from "../../../components/EmptyState";
import PagedList from "../../../components/PagedList";
import QueryContent from "../../../components/QueryContent";
import PointsIllustration from "../../../components/art/PointsIllustration";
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
