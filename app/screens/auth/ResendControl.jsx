import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useRequestCodeMutation } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import Column from "../../components/layout/Column";
import CountdownRing from "../../components/status/CountdownRing";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { useCountdown } from "../../hooks/useCountdown";
import { selectClockOffsetMs } from "../../store/core/clockSlice";
import { showToast } from "../../utils/toast";

/** Counts down from `initialSeconds`, and then shows a button that sends `phone` a new code. */
export default function ResendControl({ phone, initialSeconds, onResent }) {
  const { t } = useTranslation("auth");
  const offsetMs = useSelector(selectClockOffsetMs);
  const createTimer = (seconds) => ({ seconds, deadline: Date.now() + offsetMs + seconds * 1000 });
  const [timer, setTimer] = useState(() => createTimer(initialSeconds));
  const remainingSeconds = useCountdown(timer.deadline);

  const requestCode = useCommand(useRequestCodeMutation(), {
    onSuccess: ({ resendAfterSeconds }) => {
      setTimer(createTimer(resendAfterSeconds));
      showToast("success", t("code.resent"));
      onResent();
    },
  });

  if (remainingSeconds === 0) {
    return (
      <Button
        title={t("code.resend")}
        icon="refresh"
        variant="link"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.send({ body: { phone } })}
      />
    );
  }
  return (
    <Column gap="gap" align="center">
      <CountdownRing
        label={t("code.resendTimer")}
        remainingSeconds={remainingSeconds}
        totalSeconds={timer.seconds}
        size={88}
      />
      <Text variant="secondary" isCentered>
        {t("code.resendHint")}
      </Text>
    </Column>
  );
}
