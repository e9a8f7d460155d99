import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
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
    <ChipRow>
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
