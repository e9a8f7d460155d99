import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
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
import { isQueued, selectChat } from "../../store/chat/chatSlice";
import { buildFieldRules } from "../../utils/validation";

/** @import { Ride } from "../../utils/rides" */

const BODY_RULES = buildFieldRules(INPUT_RULES.sendMessage.body);
const CONTROL_HEIGHT = 52;

const REPLY_KEYS = {
  rider: ["here", "coming", "whereAreYou", "pleaseWait"],
  driver: ["onMyWay", "arrived", "whereAreYou", "traffic"],
};

/** Replies for meeting at the pickup. A queued one is disabled, so a second tap sends nothing. */
function QuickReplies({ ride, onSend }) {
  const { t } = useTranslation("chat");
  const { localMessages } = useSelector((state) => selectChat(state, ride.id));
  const queuedBodies = localMessages.filter(isQueued).map(({ body }) => body);
  const replies = REPLY_KEYS[ride.viewerRole].map((key) => t(`quickReplies.${key}`));
  return (
    <ChipRow style={styles.quickReplies}>
      {replies.map((reply) => (
        <Chip
          key={reply}
          title={reply}
          tone="surface"
          isDisabled={queuedBodies.includes(reply)}
          onPress={() => onSend(reply)}
        />
      ))}
    </ChipRow>
  );
}

/** @param {{ ride: Ride }} props */
export default function Composer({ ride, onSend }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const [draft, setDraft] = useState("");
  const body = draft.trim();
  const validationResult = BODY_RULES.validate(body);
  const isValid = validationResult === true;
  useDiscardConfirmation(body !== "");

  function sendDraft() {
    onSend(body);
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
            { backgroundColor: colors.surface },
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
