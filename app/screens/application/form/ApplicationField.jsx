import { useTranslation } from "react-i18next";
import FormField from "../../../components/forms/FormField";
import { useServerNow } from "../../../hooks/useServerNow";
import ColorField from "./ColorField";
import DateField from "./DateField";
import { validateField } from "./fieldValues";

const CODE_INPUT = {
  autoCapitalize: "characters",
  autoCorrect: false,
  isLeftToRight: true,
  // `isLeftToRight` selects a Latin keyboard, but a plate's letter can be Arabic.
  keyboardType: "default",
};

const FIELD_PROPS = {
  fullName: { autoComplete: "name", autoCapitalize: "words" },
  town: { autoCapitalize: "words" },
  licenceNumber: CODE_INPUT,
  plate: { ...CODE_INPUT, placeholder: "M 123456" },
};

const FIELD_COMPONENTS = { dateOfBirth: DateField, vehicleColour: ColorField };

export default function ApplicationField({ control, name, ...fieldProps }) {
  const { t } = useTranslation("application");
  const nowMs = useServerNow();
  const Field = FIELD_COMPONENTS[name] ?? FormField;
  return (
    <Field
      control={control}
      name={name}
      rules={{ validate: (text) => validateField(name, text, nowMs) }}
      label={t(`items.${name}`)}
      {...FIELD_PROPS[name]}
      {...fieldProps}
    />
  );
}
