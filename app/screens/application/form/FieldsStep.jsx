import ApplicationField from "./ApplicationField";

const NEXT_FIELD_NAMES = { fullName: "dateOfBirth", licenceNumber: "plate" };

export default function FieldsStep({ form: { control, setFocus }, fieldNames }) {
  return fieldNames.map((name) => {
    const nextName = NEXT_FIELD_NAMES[name];
    const returnKeyProps = nextName && {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextName),
    };
    return <ApplicationField key={name} control={control} name={name} {...returnKeyProps} />;
  });
}
