import { useTranslation } from "react-i18next";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { formatDuration, roundToMinutes } from "../../utils/format";
import Column from "../layout/Column";
import Figure from "../text/Figure";

/** The minutes until the driver of `job` reaches the end of the current leg. */
export default function Eta({ job }) {
  const { t } = useTranslation();
  const position = useDriverPosition(job);
  if (!position || job.driverSilentSince) return null;

  const minutes = roundToMinutes(position.etaSeconds);
  return (
    <Column
      accessible
      role="timer"
      aria-label={t("ride:live.eta", { duration: formatDuration(position.etaSeconds) })}
    >
      <Figure value={minutes} unit={t("units.minuteUnit", { count: minutes })} color="brandText" />
    </Column>
  );
}
