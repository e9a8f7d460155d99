import { useTranslation } from "react-i18next";
import RadioGroup from "../../../components/forms/RadioGroup";
import Text from "../../../components/text/Text";
import { formatDistance } from "../../../utils/format";

export default function PickupStoreChoice({ stores, selectedId, onSelect }) {
  const { t } = useTranslation("rewards");
  const options = stores.map(({ id, name, distanceMeters }) => ({
    value: id,
    title: name,
    trailing: distanceMeters !== undefined && (
      <Text variant="secondary">{formatDistance(distanceMeters)}</Text>
    ),
  }));

  return (
    <RadioGroup
      label={t("gift.storeChoice")}
      options={options}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
