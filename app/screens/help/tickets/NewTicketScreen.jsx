import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useGetRideQuery } from "../../../api/generated/endpoints";
import Screen from "../../../components/screen/Screen";
import QueryContent from "../../../components/status/QueryContent";
import Text from "../../../components/text/Text";
import { selectRide } from "../../../store/rides/ridesSlice";
import TicketForm from "./TicketForm";

export default function NewTicketScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const rideId = route.params?.rideId;
  const ride = useSelector((state) => (rideId ? selectRide(state, rideId) : null));
  const rideQuery = useGetRideQuery({ rideId }, { skip: ride !== undefined });

  return (
    <Screen header={{ title: t("form.title") }}>
      <Text color="textSecondary">{t("form.introduction")}</Text>
      <QueryContent query={{ ...rideQuery, currentData: ride }}>
        {() => (
          <TicketForm
            initialJob={ride}
            onSent={(ticket) => navigation.replace("Ticket", { ticketId: ticket.id })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
