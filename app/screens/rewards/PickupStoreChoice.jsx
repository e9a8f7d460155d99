import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Column from "../../components/Column";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import Text from "../../components/Text";
import { formatDistance } from "../../utils/format";

export default function PickupStoreChoice({ stores, selectedId, onSelect }) {
  const { t } = useTranslation("rewards");
  return (
    <Column role="radiogroup" aria-label={t("gift.storeChoice")} gap="small">
      <Text variant="secondary" weight="semiBold" color="text">
        {t("gift.storeChoice")}
      </Text>
      {stores.map((store) => {
        const isSelected = store.id === selectedId;
        return (
          <Card
            key={store.id}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? "selected" : "outlined"}
            onPress={() => onSelect(store.id)}
          >
            <ListRow
              leading={
                <Icon
                  name={isSelected ? "radio-button-on" : "radio-button-off"}
                  color={isSelected ? "brand" : "muted"}
                />
              }
              title={store.name}
              trailing={
                store.distanceMeters !== undefined && (
                  <Text variant="secondary">{formatDistance(store.distanceMeters)}</Text>
                )
              }
            />
          </Card>
        );
      })}
    </Column>
  );
}
