import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { INPUT_RULES } from "../../api/generated/inputRules";
import Chip from "../../components/buttons/Chip";
import ChipRow from "../../components/buttons/ChipRow";
import IconButton from "../../components/buttons/IconButton";
import FieldError from "../../components/forms/FieldError";
import Input from "../../components/forms/Input";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import { SPACING } from "../../constants/theme";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useTheme } from "../../hooks/useTheme";
import { queueMessage, queueQuickReply } from "../../store/chat/outbox";
import { buildFieldRules } from "../../utils/validation";

/** @import { Ride } from "../../utils/rides" */

const BODY_RULES = buildFieldRules(INPUT_RULES.sendMessage.body);
const CONTROL_HEIGHT = 52;

const REPLY_KEYS = {
  rider: ["here", "coming", "whereAreYou", "pleaseWait"],
  driver: ["onMyWay", "arrived", "whereAreYou", "traffic"],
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
    <ChipRow style={styles.quickReplies}>
      {replies.map((reply) => (
        <Chip key={reply} title={reply} onPress={() => sendReply(reply)} />
      ))}
    </ChipRow>
  );
}

/** @param {{ ride: Ride }} props */
export default function Composer({ ride, onSend }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState("");
  const body = draft.trim();
  const validationResult = BODY_RULES.validate(body);
  const isValid = validationResult === true;
  useDiscardConfirmation(body !== "");

  function sendDraft() {
    dispatch(queueMessage(ride.id, body));
    onSend();
    setDraft("");
  }

  return (
    <Column gap="gap">
      {draft === "" && !ride.startedAt && <QuickReplies ride={ride} onSend={onSend} />}
      {body !== "" && !isValid && <FieldError message={validationResult} />}
      <Row align="flex-end">
        <Input
          label={t("composer.label")}
          placeholder={t("composer.label")}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={[
            styles.input,
            { backgroundColor: colors.panel },
            draft === "" && styles.emptyInput,
          ]}
        />
        <IconButton
          icon="send"
          label={t("composer.send")}
          variant="primary"
          size={CONTROL_HEIGHT}
          isDisabled={!isValid}
          onPress={sendDraft}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  quickReplies: { marginHorizontal: -SPACING.gutter },
  input: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 120,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 14,
    paddingBottom: SPACING.small,
    borderRadius: CONTROL_HEIGHT / 2,
    textAlignVertical: "top",
  },
  emptyInput: { height: CONTROL_HEIGHT },
});
