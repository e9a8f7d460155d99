import Column from "../../../components/Column";
import FieldError from "../../../components/FieldError";
import Text from "../../../components/Text";

/** The label and error of a field that has several controls. */
export default function FieldGroup({ label, isLabelHidden, error, children }) {
  return (
    <Column role="group" aria-label={label} gap="small">
      {!isLabelHidden && (
        <Text variant="secondary" weight="semiBold" color="text">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error?.message} />
    </Column>
  );
}
