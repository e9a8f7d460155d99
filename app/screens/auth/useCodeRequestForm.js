import { useForm } from "react-hook-form";
import { useRequestCodeMutation } from "../../api/generated/endpoints";
import { useCommand } from "../../hooks/useCommand";
import { getErrorMessage } from "../../utils/errors";

/** A form whose `phone` is sent a code. `onSent` receives CodeForm's `codeRequest`. */
export function useCodeRequestForm(onSent) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { phone: "" } });

  const requestCode = useCommand(useRequestCodeMutation(), {
    onSuccess: onSent,
    onError: (error, { body }) => {
      if (error.code === "code_resend_too_soon") {
        // The server sent `phone` a code less than one resend interval ago, and it is still valid.
        onSent({ phone: body.phone, resendAfterSeconds: error.details.retryAfterSeconds });
      } else {
        setError("phone", { message: getErrorMessage(error) });
      }
    },
  });

  const submitForm = handleSubmit((body) => requestCode.send({ body }));
  return { control, submitForm, isPending: requestCode.isPending };
}
