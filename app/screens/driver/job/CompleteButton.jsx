import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "../../../components/buttons/Button";
import { playHaptic } from "../../../services/haptics";
import { completeJob } from "../../../store/driver/jobs";
import { formatDollarEquivalent } from "../../../utils/format";
import { calculateCashDue, isCashDueEstimated } from "../../../utils/jobs";
import { formatMoney } from "../../../utils/money";
import { appendNote } from "../../../utils/text";
import { showToast } from "../../../utils/toast";

/** Completes `job` on the phone. A listener sends the completion once the server is reachable. */
export default function CompleteButton({ job, isDisabled }) {
  const { t } = useTranslation("driver");
  const dispatch = useDispatch();

  function confirmPayment() {
    const cashDue = calculateCashDue(job);
    const amount = appendNote(
      formatMoney(cashDue),
      formatDollarEquivalent(cashDue.amountLbp, job.lbpPerUsd, cashDue.amountUsdCents),
    );
    dispatch(completeJob(job));
    playHaptic("success");
    showToast(
      "success",
      t(isCashDueEstimated(job) ? "completion.done" : "completion.collected", { amount }),
    );
  }

  return <Button title={t("job.complete")} isDisabled={isDisabled} onPress={confirmPayment} />;
}
