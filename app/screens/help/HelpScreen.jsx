import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Card from "../../components/Card";
import GradientCard from "../../components/GradientCard";
import Icon from "../../components/Icon";
import IconTile from "../../components/IconTile";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import CommonQuestions from "./CommonQuestions";
import EmergencyNumbers from "./EmergencyNumbers";
import LeaveRideCard from "./LeaveRideCard";
import TicketForm from "./tickets/TicketForm";

export default function HelpScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const ride = useSelector((state) => selectActiveRide(state, "rider"));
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
      {ride?.state === "in_progress" && <LeaveRideCard rideId={ride.id} onLeft={openTicket} />}
      <Section title={t("emergencyNumbers")}>
        <EmergencyNumbers />
      </Section>
      <Card label={t("tickets.title")} onPress={() => navigation.navigate("Tickets")}>
        <ListRow
          icon="chatbubbles"
          tone="brand"
          title={t("tickets.title")}
          subtitle={t("tickets.subtitle")}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        />
      </Card>
      <Section title={t("form.title")}>
        <TicketForm onSent={openTicket} />
      </Section>
      <Section title={t("questions.title")}>
        <CommonQuestions />
      </Section>
    </Screen>
  );
}
