import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectLastUnreadMessage } from "../../../store/chat/chatSlice";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import { getDriverName } from "../../../utils/rideText";
import { showToast } from "../../../utils/toast";
import { getStageTitle } from "./stageText";

const MAX_PREVIEW_LENGTH = 60;

function truncateBody(body) {
  const characters = [...body];
  if (characters.length <= MAX_PREVIEW_LENGTH) return body;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH).join("")}…`;
}

/** Shows each new `text` in a toast, unless the screen `routeName` is on top and shows it. */
function useToastOutside(routeName, text) {
  const navigation = useNavigation();
  useEffect(() => {
    if (text && navigation.getState().routes.at(-1).name !== routeName) showToast("info", text);
  }, [navigation, routeName, text]);
}

/** Tells a rider who is on another screen about the ride's progress and the driver's messages. */
export default function RideToastObserver() {
  const { t } = useTranslation("chat");
  const ride = useSelector((state) => selectActiveRide(state, "rider"));
  const message = useSelector((state) => ride && selectLastUnreadMessage(state, ride.id));

  useToastOutside("LiveRide", ride && getStageTitle(ride));
  useToastOutside(
    "Chat",
    message && t("preview", { name: getDriverName(ride), body: truncateBody(message.body) }),
  );
  return null;
}
