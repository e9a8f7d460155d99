import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { RideState, Role } from "../../api/generated/enums";
import GradientCard from "../../components/layout/GradientCard";
import Section from "../../components/layout/Section";
import Screen from "../../components/screen/Screen";
import IconTile from "../../components/text/IconTile";
import Text from "../../components/text/Text";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import CommonQuestions from "./CommonQuestions";
import EmergencyNumbers from "./EmergencyNumbers";
import LeaveRideCard from "./LeaveRideCard";
import SupportLinks from "./SupportLinks";
import TicketForm from "./tickets/TicketForm";

export default function HelpScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const ride = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const openTicket = (ticket) => navigation.navigate("Ticket", { ticketId: ticket.id });

  return (
    <Screen
      header={{ title: t("title"), navigationButton: route.name === "Help" ? "menu" : "back" }}
    >
      <GradientCard artwork={<IconTile name="headset" size={64} isRound />}>
        <Text variant="heading">{t("banner.title")}</Text>
        <Text variant="secondary" color="text">
          {t("banner.message")}
        </Text>
      </GradientCard>
      {ride?.state === RideState.IN_PROGRESS && (
        <LeaveRideCard rideId={ride.id} onLeft={openTicket} />
      )}
      <Section title={t("emergencyNumbers")}>
        <EmergencyNumbers />
      </Section>
      <SupportLinks />
      <Section title={t("form.title")}>
        <TicketForm onSent={openTicket} />
      </Section>
      <Section title={t("questions.title")}>
        <CommonQuestions />
      </Section>
    </Screen>
  );
}
