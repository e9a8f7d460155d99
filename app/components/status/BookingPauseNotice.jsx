import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { getLocalizedText } from "../../utils/format";
import Banner from "./Banner";

/** Shows the operator's message while new bookings are paused, and otherwise nothing. */
export default function BookingPauseNotice() {
  const { t } = useTranslation();
  const { pauseMessage } = useConfig();
  if (!pauseMessage) return null;
  return (
    <Banner icon="time" title={t("bookingsPaused")} message={getLocalizedText(pauseMessage)} />
  );
}
