import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Column from "../../components/Column";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import Text from "../../components/Text";

export default function BranchField({ control, branches }) {
  const { t } = useTranslation("store");
  const { field } = useController({ control, name: "storeId" });

  return (
    <Column role="radiogroup" aria-label={t("branch")} gap="small">
      <Text variant="secondary" weight="semiBold" color="text">
        {t("branch")}
      </Text>
      {branches.map(({ id, name }) => {
        const isSelected = id === field.value;
        return (
          <Card
            key={id}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? "selected" : "outlined"}
            onPress={() => field.onChange(id)}
          >
            <ListRow
              leading={<Icon name="storefront" size={20} color="brandText" />}
              title={name}
              trailing={
                <Icon
                  name={isSelected ? "radio-button-on" : "radio-button-off"}
                  color={isSelected ? "brand" : "muted"}
                />
              }
            />
          </Card>
        );
      })}
    </Column>
  );
}
