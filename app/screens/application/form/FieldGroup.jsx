import Column from "../../../components/Column";
import FieldError from "../../../components/FieldError";
import FieldLabel from "../../../components/FieldLabel";

/** The label and error of a field that has several controls. */
export default function FieldGroup({ label, isLabelHidden, error, children }) {
  return (
    <Column role="group" aria-label={label} gap="small">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      {children}
      <FieldError message={error?.message} />
    </Column>
  );
}
