import { useNavigation } from "@react-navigation/native";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useLeaveRideMutation } from "../../api/generated/endpoints";
import { RideState, Role } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import Touchable from "../../components/buttons/Touchable";
import ArtworkCard from "../../components/layout/ArtworkCard";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import Section from "../../components/layout/Section";
import LinkRow from "../../components/lists/LinkRow";
import Screen from "../../components/screen/Screen";
import Icon from "../../components/text/Icon";
import IconDisc from "../../components/text/IconDisc";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { useDestructiveCommand } from "../../hooks/useDestructiveCommand";
import { useServices } from "../../hooks/useServices";
import { selectActiveRide } from "../../store/rides/ridesSlice";
import { selectUnreadTicketIds } from "../../store/support/ticketsSlice";
import { formatCurrency, formatPoints } from "../../utils/format";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import EmergencyNumbers from "./EmergencyNumbers";
import TicketForm from "./tickets/TicketForm";

const TOPICS = ["fare", "payment", "pin", "lostItem", "points", "connection"];

/** Lets the rider leave an `in_progress` ride. `onLeft` receives the ticket that this opens. */
function LeaveRideCard({ rideId, onLeft }) {
  const { t } = useTranslation("help");
  const leaveRide = useDestructiveCommand(useLeaveRideMutation(), {
    dialog: {
      icon: "exit",
      title: t("leaveRide.confirmTitle"),
      message: t("leaveRide.confirmMessage"),
      confirmLabel: t("leaveRide.confirm"),
    },
    onSuccess: onLeft,
  });

  return (
    <Card>
      <Column>
        <Text variant="label">{t("leaveRide.title")}</Text>
        <Text variant="secondary">{t("leaveRide.message")}</Text>
      </Column>
      <Button
        title={t("leaveRide.action")}
        icon="exit"
        variant="dangerTint"
        isCompact
        isLoading={leaveRide.isPending}
        onPress={() => leaveRide.send({ rideId })}
      />
    </Card>
  );
}

/** The user's tickets, and the support line if the server has one. */
function SupportLinks() {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const { links } = useServices();
  const { supportPhone } = useConfig();
  const hasUnreadReply = useSelector(selectUnreadTicketIds).length > 0;

  return (
    <Card>
      <LinkRow
        icon={hasUnreadReply ? "mail-unread" : "chatbubbles"}
        tone={hasUnreadReply ? "accent" : "brand"}
        title={t("tickets.title")}
        titleColor={hasUnreadReply ? "accentText" : "text"}
        subtitle={t(hasUnreadReply ? "tickets.unreadSubtitle" : "tickets.subtitle")}
        onPress={() => navigation.navigate("Tickets")}
      />
      {supportPhone && (
        <>
          <Divider />
          <LinkRow
            icon="call"
            title={t("callSupport")}
            subtitle={isolateLeftToRight(formatPhone(supportPhone))}
            onPress={() => links.openDialer(supportPhone)}
          />
        </>
      )}
    </Card>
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
    <Card style={styles.questions}>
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
    </Card>
  );
}

export default function HelpScreen({ navigation, route }) {
  const { t } = useTranslation("help");
  const ride = useSelector((state) => selectActiveRide(state, Role.RIDER));
  const openTicket = (ticket) => navigation.navigate("Ticket", { ticketId: ticket.id });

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

const styles = StyleSheet.create({
  questions: { gap: SPACING.tiny, paddingVertical: SPACING.tiny },
  answer: { paddingBottom: SPACING.small },
});
