import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { JobType } from "../../../api/generated/enums";
import Screen from "../../../components/screen/Screen";
import Text from "../../../components/text/Text";
import { selectStoreOrder } from "../../../store/deliveries/selectors";
import { selectRide } from "../../../store/rides/ridesSlice";
import { buildTicketJob } from "../../../utils/jobs";
import { navigateWhenFocused } from "../../../utils/navigation";
import TicketForm from "./TicketForm";

/** The route has a TicketJob, the ID of a stored ride or order, or none of these. */
function findRouteJob(state, { job, rideId, deliveryId } = {}) {
  const ride = selectRide(state, rideId);
  if (ride) return buildTicketJob(JobType.RIDE, ride);
  const order = selectStoreOrder(state, deliveryId);
  return order ? buildTicketJob(JobType.DELIVERY, order) : job;
}

export default function NewTicketScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const store = useStore();
  const [initialJob] = useState(() => findRouteJob(store.getState(), route.params));

  return (
    <Screen header={{ title: t("form.title") }}>
      <Text color="textSecondary">{t("form.introduction")}</Text>
      <TicketForm
        initialJob={initialJob}
        onSent={(ticket) =>
          navigateWhenFocused(navigation, () =>
            navigation.replace("Ticket", { ticketId: ticket.id }),
          )
        }
      />
    </Screen>
  );
}
