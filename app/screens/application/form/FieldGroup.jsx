import FieldError from "../../../components/forms/FieldError";
import FieldLabel from "../../../components/forms/FieldLabel";
import Column from "../../../components/layout/Column";

/** The label and error of a field that has several controls. */
export default function FieldGroup({ ref, label, isLabelHidden, error, children }) {
  return (
    <Column ref={ref} role="group" aria-label={label} gap="small">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      {children}
      <FieldError message={error?.message} />
    </Column>
  );
}
