import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useMarkAlertSafeMutation } from "../../api/generated/endpoints";
import Button from "../../components/buttons/Button";
import DoubleTapGuard from "../../components/buttons/DoubleTapGuard";
import Card from "../../components/layout/Card";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import ListRow from "../../components/lists/ListRow";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useCommand } from "../../hooks/useCommand";
import { useConfig } from "../../hooks/useConfig";
import { useLiveRegion } from "../../hooks/useLiveRegion";
import { useServices } from "../../hooks/useServices";
import { markQueuedAlertSafe, queueAlert } from "../../store/support/alertQueue";
import { selectActiveAlert } from "../../store/support/alerts";
import { selectHasUnsentAlert } from "../../store/support/safetySlice";
import { formatTime } from "../../utils/dates";
import { showToast } from "../../utils/toast";

// "I'm safe now" appears where the alert button was, which a frightened user may tap many times.
const REPEATED_TAPS_MS = 2000;

function StatusCard({ icon, tone, title, subtitle, children }) {
  const liveRegionProps = useLiveRegion(title);
  return (
    <Card>
      <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} {...liveRegionProps} />
      <DoubleTapGuard durationMs={REPEATED_TAPS_MS}>
        <Row gap="small" canWrap>
          {children}
        </Row>
      </DoubleTapGuard>
    </Card>
  );
}

function StatusAction(buttonProps) {
  return <Button variant="secondary" isCompact style={styles.action} {...buttonProps} />;
}

function QueuedAlertCard() {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const { links } = useServices();
  const { supportPhone } = useConfig();
  return (
    <StatusCard
      icon="sync"
      tone="warning"
      title={t("alert.notSent")}
      subtitle={t("alert.notSentHint")}
    >
      {supportPhone && (
        <StatusAction title={t("alert.call")} onPress={() => links.openDialer(supportPhone)} />
      )}
      <StatusAction title={t("alert.safe")} onPress={() => dispatch(markQueuedAlertSafe())} />
    </StatusCard>
  );
}

function SentAlertCard({ ticket, onOpenTicket }) {
  const { t } = useTranslation("help");
  const markSafe = useCommand(useMarkAlertSafeMutation(), {
    onSuccess: () => showToast("success", t("alert.safeSent")),
  });
  const { seenAt, reviewerName } = ticket.alert;
  const status = seenAt ? "seen" : "sent";
  const name = reviewerName ?? t("common:appName");

  return (
    <StatusCard
      icon={seenAt ? "checkmark" : "time-outline"}
      tone={seenAt ? "success" : "info"}
      title={t(`alert.status.${status}.title`)}
      subtitle={t(`alert.status.${status}.hint`, {
        name,
        time: formatTime(seenAt ?? ticket.createdAt),
      })}
    >
      <StatusAction
        title={ticket.unreadReplyCount > 0 ? t("alert.read") : t("alert.write", { name })}
        variant={ticket.unreadReplyCount > 0 ? "tinted" : "secondary"}
        onPress={() => onOpenTicket(ticket)}
      />
      <StatusAction
        title={t("alert.safe")}
        isLoading={markSafe.isPending}
        onPress={() => markSafe.send({ ticketId: ticket.id })}
      />
    </StatusCard>
  );
}

/** The button that alerts the reviewers, and afterwards the alert's status. */
export default function AlertCard({ onOpenTicket }) {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const ticket = useSelector(selectActiveAlert);
  const hasUnsentAlert = useSelector(selectHasUnsentAlert);

  if (ticket) return <SentAlertCard ticket={ticket} onOpenTicket={onOpenTicket} />;
  if (hasUnsentAlert) return <QueuedAlertCard />;
  return (
    <Column gap="tiny">
      <Button
        title={t("alert.raise")}
        icon="shield"
        variant="danger"
        onPress={() => dispatch(queueAlert())}
      />
      <Text variant="caption" isCentered>
        {t("alert.raiseHint")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACING.gap },
});
