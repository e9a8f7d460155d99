import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "react-redux";
import { selectTypedValues, valuesTyped } from "../../../store/application/applicationSlice";
import { convertToFormValues } from "./fieldValues";

/** Returns a form of the application's fields whose every change is stored on the phone. */
export function useApplicationForm(application) {
  const store = useStore();
  const form = useForm({
    mode: "onTouched",
    defaultValues: {
      ...convertToFormValues(application.fields),
      ...selectTypedValues(store.getState()),
    },
  });
  const { subscribe } = form;

  useEffect(() => {
    function storeValue({ name, values }) {
      if (name) store.dispatch(valuesTyped({ [name]: values[name] }));
    }
    return subscribe({ formState: { values: true }, callback: storeValue });
  }, [subscribe, store]);

  return form;
}
