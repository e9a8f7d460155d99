import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar";
import Column from "../../components/Column";
import Text from "../../components/Text";
import { formatDuration, getLocalizedText } from "../../utils/format";
import { joinDetails } from "../../utils/text";
import { describeVehicle, getCounterpartName } from "../trip/rideText";
import { useDriverPosition } from "../trip/useDriverPosition";

export default function ChatTitle({ ride }) {
  const { t } = useTranslation("chat");
  const position = useDriverPosition(ride);
  const name = getCounterpartName(ride);
  const eta = ride.state === "accepted" && position && formatDuration(position.etaSeconds);
  return (
    <>
      <Avatar name={name} size={40} />
      <Column isFlexible>
        <Text role="heading" variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {ride.viewerRole === "rider"
            ? joinDetails(describeVehicle(ride.driver), eta)
            : t("riderSubtitle", { destination: getLocalizedText(ride.destinationName) })}
        </Text>
      </Column>
    </>
  );
}
