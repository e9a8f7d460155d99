import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import Column from "../../../components/Column";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";

const REASONS = ["customer_unreachable", "customer_refused", "wrong_address", "other"];

export default function FailureReasonPicker({ value, onChange }) {
  const { t } = useTranslation("courier");
  return (
    <Column role="radiogroup" aria-label={t("failure.reasonLabel")} gap="small">
      {REASONS.map((reason) => {
        const isSelected = reason === value;
        return (
          <Card
            key={reason}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? "selected" : "outlined"}
            onPress={() => onChange(reason)}
          >
            <ListRow
              leading={
                <Icon
                  name={isSelected ? "radio-button-on" : "radio-button-off"}
                  color={isSelected ? "brand" : "muted"}
                />
              }
              title={t(`failure.reasons.${reason}`)}
            />
          </Card>
        );
      })}
    </Column>
  );
}
