import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../../components/buttons/IconButton";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";
import Icon from "../../../components/text/Icon";
import RidePickerSheet from "./RidePickerSheet";
import RideRow from "./RideRow";

/** The ride that a ticket is about, or null. */
export default function RideField({ ride, onChange }) {
  const { t } = useTranslation("help");
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectRide(selectedRide) {
    setIsPickerOpen(false);
    onChange(selectedRide);
  }

  if (ride) {
    return (
      <Card variant="selected">
        <RideRow
          ride={ride}
          trailing={
            <IconButton icon="close" label={t("form.removeRide")} onPress={() => onChange(null)} />
          }
        />
      </Card>
    );
  }
  return (
    <>
      <Card variant="panel" label={t("form.addRide")} onPress={() => setIsPickerOpen(true)}>
        <ListRow
          icon="navigate"
          tone="brand"
          title={t("form.addRide")}
          subtitle={t("form.addRideHint")}
          trailing={<Icon name="add" color="textSecondary" />}
        />
      </Card>
      {isPickerOpen && (
        <RidePickerSheet onSelect={selectRide} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
