import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useVerifyCodeMutation } from "../../api/generated/endpoints";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Button from "../../components/buttons/Button";
import Touchable from "../../components/buttons/Touchable";
import DigitInput from "../../components/forms/DigitInput";
import FieldError from "../../components/forms/FieldError";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Screen from "../../components/screen/Screen";
import Icon from "../../components/text/Icon";
import IconTile from "../../components/text/IconTile";
import Text from "../../components/text/Text";
import { useCommand } from "../../hooks/useCommand";
import { startSession } from "../../store/core/sessionThunks";
import { getErrorMessage } from "../../utils/errors";
import { formatPhone } from "../../utils/phone";
import ResendControl from "./ResendControl";
import SuspendedView from "./SuspendedView";

const CODE_LENGTH = INPUT_RULES.verifyCode.code.maxLength;

export default function CodeEntryScreen({ navigation, route }) {
  const { phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation("auth");
  const dispatch = useDispatch();
  const [code, setCode] = useState("");
  const [verifyError, setErrorResponse] = useState(null);

  const verifyCode = useCommand(useVerifyCodeMutation(), {
    onSuccess: (session) => dispatch(startSession(session)),
    onError: (error) => {
      setErrorResponse(error);
      setCode("");
    },
  });

  function handleCodeChange(newCode) {
    setCode(newCode);
    setErrorResponse(null);
    if (newCode.length === CODE_LENGTH) verifyCode.send({ body: { phone, code: newCode } });
  }

  if (verifyError?.code === "account_suspended") {
    return <SuspendedView supportPhone={verifyError.details.supportPhone} />;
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
        <Column gap="tiny" align="center">
          <IconTile name="chatbubble-ellipses" size={64} isRound />
          <Text role="heading" variant="title">
            {t("code.title")}
          </Text>
          <Text color="textSecondary">{t("code.sentTo")}</Text>
          <Touchable accessibilityHint={t("code.changeNumber")} onPress={() => navigation.goBack()}>
            <Row gap="small">
              <Text variant="button" color="brandText" isLeftToRight>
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
          <FieldError message={verifyError && getErrorMessage(verifyError)} isCentered />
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
