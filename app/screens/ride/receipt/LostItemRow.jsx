import { useTranslation } from "react-i18next";
import LinkRow from "../../../components/lists/LinkRow";
import { useServerNow } from "../../../hooks/useServerNow";
import { useServices } from "../../../hooks/useServices";
import { getDriverName } from "../../../utils/rideText";

// The server omits `driverPhone` this long after `endedAt`, but a stored snapshot still has it.
const CALL_PERIOD_MS = 24 * 60 * 60 * 1000;

/** Lets the rider of an ended ride call its driver. */
export default function LostItemRow({ ride }) {
  const { t } = useTranslation("help");
  const { links } = useServices();
  const isRecent = useServerNow() < Date.parse(ride.endedAt) + CALL_PERIOD_MS;
  if (!ride.driverPhone || !isRecent) return null;
  return (
    <LinkRow
      icon="call"
      title={t("lostItem.title", { name: getDriverName(ride) })}
      subtitle={t("lostItem.hint")}
      onPress={() => links.openDialer(ride.driverPhone)}
    />
  );
}
