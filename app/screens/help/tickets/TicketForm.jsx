import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useCreateTicketMutation } from "../../../api/generated/endpoints";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Button from "../../../components/buttons/Button";
import Checkbox from "../../../components/forms/Checkbox";
import FormField from "../../../components/forms/FormField";
import Column from "../../../components/layout/Column";
import { useCommand } from "../../../hooks/useCommand";
import { selectActiveTicketJob } from "../../../store/support/activeJob";
import {
  draftChanged,
  formClosed,
  GENERAL_DRAFT_KEY,
  selectDraft,
} from "../../../store/support/ticketsSlice";
import { buildJobReference } from "../../../utils/jobs";
import { buildFieldRules } from "../../../utils/validation";
import JobField from "./JobField";

/**
 * The input is stored on the phone until it is sent, in a separate draft for each `initialJob`.
 * `onSent` receives the new ticket.
 */
export default function TicketForm({ initialJob = null, onSent }) {
  const { t } = useTranslation("help");
  const dispatch = useDispatch();
  const draftKey = initialJob?.id ?? GENERAL_DRAFT_KEY;
  const storedDraft = useSelector((state) => selectDraft(state, draftKey));
  const draft = storedDraft ?? { body: "", job: initialJob, isUrgent: false };
  const activeJob = useSelector(selectActiveTicketJob);
  const job = draft.job ?? activeJob;
  const { body, isUrgent } = draft;
  const { control, handleSubmit } = useForm({ values: { body } });
  const createTicket = useCommand(useCreateTicketMutation(), { onSuccess: onSent });

  useFocusEffect(useCallback(() => () => dispatch(formClosed(draftKey)), [dispatch, draftKey]));

  function updateDraft(changes) {
    dispatch(draftChanged({ draftKey, draft: { body, job, isUrgent, ...changes } }));
  }

  const submitForm = handleSubmit(() =>
    createTicket.send({ body: { body, isUrgent, ...buildJobReference(job) } }),
  );

  return (
    <Column gap="medium" style={styles.form}>
      <FormField
        control={control}
        name="body"
        rules={{
          ...buildFieldRules(INPUT_RULES.createTicket.body),
          onChange: ({ target }) => updateDraft({ body: target.value }),
        }}
        label={t("form.bodyLabel")}
        placeholder={t("form.bodyPlaceholder")}
        multiline
      />
      <JobField
        job={job}
        isRequired={activeJob !== null}
        onChange={(value) => updateDraft({ job: value })}
      />
      <Checkbox
        title={t("form.urgentLabel")}
        subtitle={t("form.urgentHint")}
        isChecked={isUrgent}
        onChange={(value) => updateDraft({ isUrgent: value })}
      />
      <Button
        title={t("form.submit")}
        isLoading={createTicket.isPending}
        onPress={submitForm}
        style={styles.submitButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
  submitButton: { marginTop: "auto" },
});
