import { useNavigation } from "@react-navigation/native";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { RideState, Role } from "../../api/generated/enums";
import Touchable from "../../components/buttons/Touchable";
import ArtworkCard from "../../components/layout/ArtworkCard";
import Column from "../../components/layout/Column";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import Section from "../../components/layout/Section";
import LinkRow from "../../components/lists/LinkRow";
import RowList from "../../components/lists/RowList";
import Screen from "../../components/screen/Screen";
import Icon from "../../components/text/Icon";
import IconDisc from "../../components/text/IconDisc";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useServices } from "../../hooks/useServices";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { selectHasUnreadReply } from "../../store/support/ticketsSlice";
import { formatCurrency, formatPoints } from "../../utils/format";
import { navigateWhenFocused } from "../../utils/navigation";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import EmergencyNumbers from "./EmergencyNumbers";
import LeaveRideRow from "./LeaveRideRow";
import { useTrustedContacts } from "./contacts/useTrustedContacts";
import TicketForm from "./tickets/TicketForm";

const TOPICS = ["fare", "payment", "pin", "lostItem", "points", "connection"];

function SupportLinks({ onRideLeft }) {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const { links } = useServices();
  const { supportPhone } = useConfig();
  const ride = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const { names: contactNames } = useTrustedContacts();
  const hasUnreadReply = useSelector(selectHasUnreadReply);

  return (
    <RowList>
      {ride?.state === RideState.IN_PROGRESS && (
        <LeaveRideRow rideId={ride.id} onLeft={onRideLeft} />
      )}
      <LinkRow
        icon={hasUnreadReply ? "mail-unread" : "chatbubbles"}
        tone={hasUnreadReply ? "brand" : "neutral"}
        title={t("tickets.title")}
        subtitle={t(hasUnreadReply ? "tickets.unreadSubtitle" : "tickets.subtitle")}
        onPress={() => navigation.navigate("Tickets")}
      />
      <LinkRow
        icon="people"
        title={t("contacts.title")}
        subtitle={contactNames || t("contacts.hint")}
        onPress={() => navigation.navigate("TrustedContacts")}
      />
      {supportPhone && (
        <LinkRow
          icon="call"
          title={t("callSupport")}
          subtitle={isolateLeftToRight(formatPhone(supportPhone))}
          onPress={() => links.openDialer(supportPhone)}
        />
      )}
    </RowList>
  );
}

function CommonQuestions() {
  const { t } = useTranslation("help");
  const config = useConfig();
  const [openTopic, setOpenTopic] = useState(null);
  const answerValues = {
    ridePoints: formatPoints(config.pointsPerRide),
    amountPerPoint: formatCurrency(config.lbpPerPoint),
    referralPoints: formatPoints(config.referralPoints),
  };

  return (
    <Column gap="tiny">
      {TOPICS.map((topic, index) => {
        const isOpen = topic === openTopic;
        return (
          <Fragment key={topic}>
            {index > 0 && <Divider />}
            <Touchable aria-expanded={isOpen} onPress={() => setOpenTopic(isOpen ? null : topic)}>
              <Row justify="space-between">
                <Text weight="medium">{t(`questions.${topic}.question`)}</Text>
                <Icon
                  name={isOpen ? "chevron-up" : "chevron-down"}
                  size={18}
                  color="textSecondary"
                />
              </Row>
            </Touchable>
            {isOpen && (
              <Text variant="secondary" style={styles.answer}>
                {t(`questions.${topic}.answer`, answerValues)}
              </Text>
            )}
          </Fragment>
        );
      })}
    </Column>
  );
}

export default function HelpScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const openTicket = (ticket) =>
    navigateWhenFocused(navigation, () => navigation.navigate("Ticket", { ticketId: ticket.id }));

  return (
    <Screen
      header={{ title: t("title"), navigationButton: route.name === "Help" ? "menu" : "back" }}
    >
      <ArtworkCard artwork={<IconDisc name="headset" tone="surface" size={56} />}>
        <Text variant="heading">{t("banner.title")}</Text>
        <Text variant="secondary" color="text">
          {t("banner.message")}
        </Text>
      </ArtworkCard>
      <Section title={t("emergencyNumbers")}>
        <EmergencyNumbers />
      </Section>
      <SupportLinks onRideLeft={openTicket} />
      <Section title={t("form.title")}>
        <TicketForm onSent={openTicket} />
      </Section>
      <Section title={t("questions.title")}>
        <CommonQuestions />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: SPACING.small },
});
