import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { Role } from "../../api/generated/enums";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Chip from "../../components/buttons/Chip";
import ChipRow from "../../components/buttons/ChipRow";
import MessageField from "../../components/forms/MessageField";
import Column from "../../components/layout/Column";
import { queueMessage, queueQuickReply, storeDraftIfClosed } from "../../store/chat/outbox";

/** @import { Ride } from "../../utils/rides" */

const REPLY_KEYS = {
  [Role.RIDER]: ["here", "coming", "whereAreYou", "pleaseWait"],
  [Role.DRIVER]: ["onMyWay", "arrived", "whereAreYou", "traffic"],
};

/** Replies for meeting at the pickup. */
function QuickReplies({ ride, onSend }) {
  const { t } = useTranslation("chat");
  const dispatch = useDispatch();
  const replies = REPLY_KEYS[ride.viewerRole].map((key) => t(`quickReplies.${key}`));

  function sendReply(reply) {
    dispatch(queueQuickReply(ride.id, reply));
    onSend();
  }

  return (
    <ChipRow>
      {replies.map((reply) => (
        <Chip key={reply} title={reply} onPress={() => sendReply(reply)} />
      ))}
    </ChipRow>
  );
}

/** @param {{ ride: Ride }} props */
export default function Composer({ ride, onSend }) {
  const { t } = useTranslation("chat");
  const dispatch = useDispatch();
  const [draft, setDraft] = useState("");

  // The end of the ride unmounts the composer, possibly while the user is typing.
  const handleUnmount = useEffectEvent(() => dispatch(storeDraftIfClosed(ride.id, draft.trim())));
  useEffect(() => () => handleUnmount(), []);

  function sendDraft(body) {
    dispatch(queueMessage(ride.id, body));
    onSend();
    setDraft("");
  }

  return (
    <Column gap="gap">
      {draft === "" && !ride.startedAt && <QuickReplies ride={ride} onSend={onSend} />}
      <MessageField
        label={t("composer.label")}
        inputRules={INPUT_RULES.sendMessage.body}
        value={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
      />
    </Column>
  );
}
