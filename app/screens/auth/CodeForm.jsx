import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useRequestCodeMutation } from "../../api/generated/endpoints";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Button from "../../components/buttons/Button";
import Touchable from "../../components/buttons/Touchable";
import DigitInput from "../../components/forms/DigitInput";
import FieldError from "../../components/forms/FieldError";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Screen from "../../components/screen/Screen";
import CountdownRing from "../../components/status/CountdownRing";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { useCountdown } from "../../hooks/useCountdown";
import { selectClockOffsetMs } from "../../store/core/clockSlice";
import { getErrorMessage } from "../../utils/errors";
import { formatPhone } from "../../utils/phone";
import { showToast } from "../../utils/toast";

const CODE_LENGTH = INPUT_RULES.verifyCode.code.maxLength;

/** Counts down from `initialSeconds`, and then shows a button that sends `phone` a new code. */
function ResendControl({ phone, initialSeconds, onResent }) {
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
    <Row>
      <CountdownRing
        label={t("code.resendTimer")}
        remainingSeconds={remainingSeconds}
        totalSeconds={timer.seconds}
        size={56}
      />
      <Text variant="secondary">{t("code.resendHint")}</Text>
    </Row>
  );
}

/**
 * A screen that asks for the code that `codeRequest.phone` has received, and sends both through
 * `mutation`. It shows each error itself, before it calls the optional `onError`.
 */
export default function CodeForm({ codeRequest, mutation, onSuccess, onError }) {
  const { phone, resendAfterSeconds } = codeRequest;
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const [code, setCode] = useState("");
  const [verifyError, setVerifyError] = useState(null);

  const verifyCode = useCommand(mutation, {
    onSuccess,
    onError: (error) => {
      setVerifyError(error);
      setCode("");
      onError?.(error);
    },
  });

  function handleCodeChange(newCode) {
    setCode(newCode);
    setVerifyError(null);
    if (newCode.length === CODE_LENGTH) verifyCode.send({ body: { phone, code: newCode } });
  }

  return (
    <Screen
      header={{ title: t("code.header") }}
      footer={
        <Button
          title={t("code.submit")}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => handleCodeChange(code)}
        />
      }
    >
      <Column gap="gutter">
        <Column align="flex-start">
          <Text role="heading" variant="title">
            {t("code.title")}
          </Text>
          <Text color="textSecondary">{t("code.sentTo")}</Text>
          <Touchable accessibilityHint={t("code.changeNumber")} onPress={() => navigation.goBack()}>
            <Row gap="small">
              <Text variant="subheading" color="brandText" isLeftToRight>
                {formatPhone(phone)}
              </Text>
              <Icon name="create-outline" size={20} color="brandText" />
            </Row>
          </Touchable>
        </Column>
        <Column gap="gap">
          <DigitInput
            label={t("code.label")}
            length={CODE_LENGTH}
            value={code}
            onChange={handleCodeChange}
            isInvalid={Boolean(verifyError)}
            autoComplete="one-time-code"
            autoFocus
          />
          <FieldError message={verifyError && getErrorMessage(verifyError)} />
        </Column>
        <ResendControl
          phone={phone}
          initialSeconds={resendAfterSeconds}
          onResent={() => handleCodeChange("")}
        />
      </Column>
    </Screen>
  );
}
