import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useGetDriverStateQuery, useGetTodayEarningsQuery } from "../../../api/generated/endpoints";
import Banner from "../../../components/status/Banner";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import {
  selectDriverProfile,
  selectPendingCompletion,
  selectStoreDebts,
} from "../../../store/driver/driverSlice";
import EarningsSummary from "./EarningsSummary";
import StatusControl from "./StatusControl";
import StoreDebtRow from "./StoreDebtRow";

// DriverObserver keeps both results current.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

export function IdlePanel() {
  const { t } = useTranslation("driver");
  const profile = useSelector(selectDriverProfile);
  const pendingCompletion = useSelector(selectPendingCompletion);
  const storeDebts = useSelector(selectStoreDebts);
  const stateQuery = useGetDriverStateQuery(undefined, QUERY_OPTIONS);
  const earningsQuery = useGetTodayEarningsQuery(undefined, QUERY_OPTIONS);

  if (!profile) {
    return <QueryContent query={stateQuery}>{() => <Skeleton />}</QueryContent>;
  }

  return (
    <>
      {pendingCompletion ? (
        <Banner
          icon="cloud-upload"
          tone="info"
          title={t("completion.savedTitle")}
          message={t("completion.savedMessage")}
        />
      ) : (
        <StatusControl />
      )}
      {storeDebts.map((debt) => (
        <StoreDebtRow key={debt.store.id} debt={debt} />
      ))}
      <QueryContent
        query={earningsQuery}
        skeleton={<Skeleton rowCount={3} rowHeight={52} />}
        isCompact
      >
        {(earnings) => <EarningsSummary earnings={earnings} rating={profile.rating} />}
      </QueryContent>
    </>
  );
}
