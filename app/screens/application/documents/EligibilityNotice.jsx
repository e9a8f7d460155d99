import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { UpdateKind } from "../../../api/generated/enums";
import { useConfig } from "../../../hooks/useConfig";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectDriverProfile } from "../../../store/driver/driverSlice";
import { formatDate } from "../../../utils/dates";
import { countDaysUntil } from "../form/calendarDates";
import UpdateRow from "./UpdateRow";

/** Says what keeps the driver from going online, or soon will, and opens the form for it. */
export default function EligibilityNotice() {
  const { t } = useTranslation("application");
  const { licenceExpiresOn, needsReactivation } = useSelector(selectDriverProfile);
  const { licenceWarningDays } = useConfig();
  const nowMs = useServerNow();

  if (needsReactivation) {
    return (
      <UpdateRow
        kind={UpdateKind.REACTIVATION}
        icon="person"
        tone="warning"
        title={t("update.kinds.reactivation.title")}
        subtitle={t("eligibility.reactivationMessage")}
      />
    );
  }

  if (!licenceExpiresOn) return null;
  const remainingDays = countDaysUntil(licenceExpiresOn, nowMs);
  if (remainingDays > licenceWarningDays) return null;
  const isExpired = remainingDays < 0;
  return (
    <UpdateRow
      kind={UpdateKind.LICENCE}
      icon="card"
      tone={isExpired ? "danger" : "warning"}
      title={
        isExpired
          ? t("eligibility.expired")
          : t("eligibility.expiring", { date: formatDate(licenceExpiresOn) })
      }
      subtitle={t("eligibility.licenceMessage")}
    />
  );
}
