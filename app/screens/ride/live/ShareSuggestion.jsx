import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useShareRideMutation } from "../../../api/generated/endpoints";
import LinkRow from "../../../components/lists/LinkRow";
import { useCommand } from "../../../hooks/useCommand";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectTripUrl } from "../../../store/support/safetySlice";
import { fetchTripUrl } from "../../../store/support/tripLink";
import { isNight } from "../../../utils/dates";
import { buildShareMessage } from "../../../utils/rideText";
import { useTrustedContacts } from "../../help/contacts/useTrustedContacts";

/** Sends the live trip link in one tap. It is shown to everyone at night, and always with contacts. */
export default function ShareSuggestion({ ride }) {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { names, sendMessage } = useTrustedContacts();
  const isNightRide = isNight(useServerNow());
  const storedUrl = useSelector((state) => selectTripUrl(state, ride.id));
  const sendLink = (url) => sendMessage(buildShareMessage(ride, url));
  const shareRide = useCommand(useShareRideMutation(), { onSuccess: ({ url }) => sendLink(url) });

  // Stores the link in advance, so that the rider can send it by SMS after losing mobile data.
  useEffect(() => {
    if (names) dispatch(fetchTripUrl(ride.id));
  }, [dispatch, names, ride]);

  if (ride.droppedOffAt || !(isNightRide || names)) return null;
  return (
    <LinkRow
      icon={isNightRide ? "moon" : "people"}
      tone={isNightRide ? "info" : "neutral"}
      title={names ? t("sos.sendTo.trip", { names }) : t("sos.share.trip")}
      subtitle={t(isNightRide ? "contacts.nightHint" : "contacts.opensMessages")}
      isDisabled={shareRide.isPending}
      onPress={() => (storedUrl ? sendLink(storedUrl) : shareRide.send({ rideId: ride.id }))}
    />
  );
}
