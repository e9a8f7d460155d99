import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSubmitRidePinMutation } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import DigitInput from "../../../components/forms/DigitInput";
import FieldError from "../../../components/forms/FieldError";
import Column from "../../../components/layout/Column";
import Banner from "../../../components/status/Banner";
import Text from "../../../components/text/Text";
import { useCommand } from "../../../hooks/useCommand";
import { useConfig } from "../../../hooks/useConfig";
import { useCountdown } from "../../../hooks/useCountdown";
import { playHaptic } from "../../../services/haptics";
import { formatCountdown } from "../../../utils/format";
import { getFirstName } from "../../../utils/text";
import { showErrorToast } from "../../../utils/toast";

/** @import { DriverRide } from "../../../api/generated/types" */

const PIN_LENGTH = INPUT_RULES.submitRidePin.pin.maxLength;
const PIN_ERROR_CODES = ["wrong_pin", "pin_locked"];

/** @param {{ ride: DriverRide }} props */
export default function PinForm({ ride }) {
  const { t } = useTranslation("driver");
  const { pinMaxAttempts } = useConfig();
  const [pin, setPin] = useState("");
  // While the socket is disconnected, `ride` is not updated after an attempt. Prefer the `details`
  // of the last `wrong_pin` or `pin_locked` error.
  const [errorDetails, setErrorDetails] = useState(null);
  const { lockedUntil, remainingAttempts } = errorDetails ?? {
    lockedUntil: ride.pinLockedUntil,
    remainingAttempts: ride.remainingPinAttempts,
  };
  const lockSeconds = useCountdown(lockedUntil);
  const isLocked = lockSeconds > 0;
  const wasPinRejected = remainingAttempts < pinMaxAttempts;

  const submitPin = useCommand(useSubmitRidePinMutation(), {
    onSuccess: () => playHaptic("success"),
    onError: (error) => {
      playHaptic("error");
      setPin("");
      if (PIN_ERROR_CODES.includes(error.code)) setErrorDetails(error.details);
      else showErrorToast(error);
    },
  });

  return (
    <Column gap="gap">
      <Text role="heading" variant="heading" isCentered>
        {t("pin.title", { name: getFirstName(ride.passengerName ?? ride.riderName) })}
      </Text>
      <DigitInput
        label={t("pin.label")}
        length={PIN_LENGTH}
        value={pin}
        onChange={setPin}
        isInvalid={wasPinRejected && pin === ""}
        isDisabled={isLocked}
        autoComplete="off"
      />
      {isLocked ? (
        <Banner
          icon="lock-closed"
          tone="danger"
          title={t("pin.retryIn", { time: formatCountdown(lockSeconds) })}
          message={t("errors.pin_locked")}
        />
      ) : (
        <>
          <FieldError
            message={wasPinRejected && t("errors.wrong_pin", { count: remainingAttempts })}
            isCentered
          />
          <Button
            title={t("pin.submit")}
            isDisabled={pin.length < PIN_LENGTH}
            isLoading={submitPin.isPending}
            onPress={() => submitPin.send({ rideId: ride.id, body: { pin } })}
          />
        </>
      )}
    </Column>
  );
}
