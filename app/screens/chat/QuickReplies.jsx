import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Chip from "../../components/buttons/Chip";
import ChipRow from "../../components/buttons/ChipRow";
import { SPACING } from "../../constants/theme";
import { isQueued, selectChat } from "../../store/chat/chatSlice";

const REPLY_KEYS = {
  rider: ["here", "coming", "whereAreYou", "pleaseWait"],
  driver: ["onMyWay", "arrived", "whereAreYou", "traffic"],
};

/** Replies for meeting at the pickup. A queued one is disabled, so a second tap sends nothing. */
export default function QuickReplies({ ride, onSend }) {
  const { t } = useTranslation("chat");
  const { localMessages } = useSelector((state) => selectChat(state, ride.id));
  const queuedBodies = localMessages.filter(isQueued).map(({ body }) => body);
  const replies = REPLY_KEYS[ride.viewerRole].map((key) => t(`quickReplies.${key}`));
  return (
    <ChipRow style={styles.row}>
      {replies.map((reply) => (
        <Chip
          key={reply}
          title={reply}
          background="surface"
          isDisabled={queuedBodies.includes(reply)}
          onPress={() => onSend(reply)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.gutter },
});
