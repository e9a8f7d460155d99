import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useListRidesQuery } from "../../../api/generated/endpoints";
import { Role } from "../../../api/generated/enums";
import { SignpostIllustration } from "../../../components/art/supportIllustrations";
import Button from "../../../components/buttons/Button";
import IconButton from "../../../components/buttons/IconButton";
import SegmentedControl from "../../../components/buttons/SegmentedControl";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/lists/ListRow";
import ModalSheet from "../../../components/overlays/ModalSheet";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Skeleton from "../../../components/status/Skeleton";
import Icon from "../../../components/text/Icon";
import { selectHasRole } from "../../../store/core/sessionSlice";
import RideRow from "./RideRow";

/** @import { RideSummary } from "../../../api/generated/types" */

const ROLES = [Role.DRIVER, Role.RIDER];

/** Offers the newest page of rides. An older ride is attached from its own detail screen. */
function RidePickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation("help");
  const isDriver = useSelector((state) => selectHasRole(state, Role.DRIVER));
  const [role, setRole] = useState(isDriver ? Role.DRIVER : Role.RIDER);
  const ridesQuery = useListRidesQuery({ role });

  function renderRides({ items: rides }) {
    if (rides.length === 0) {
      return (
        <EmptyState
          illustration={<SignpostIllustration />}
          title={t("ridePicker.emptyTitle")}
          message={t("ridePicker.emptyMessage")}
        >
          <Button
            title={t("common:actions.continue")}
            variant="secondary"
            isCompact
            onPress={onClose}
          />
        </EmptyState>
      );
    }
    return rides.map((ride) => (
      <Card key={ride.id} onPress={() => onSelect(ride)}>
        <RideRow ride={ride} trailing={<Icon name="add" color="textSecondary" />} />
      </Card>
    ));
  }

  return (
    <ModalSheet title={t("ridePicker.title")} onClose={onClose}>
      {isDriver && (
        <SegmentedControl
          label={t("ridePicker.title")}
          options={ROLES.map((value) => ({ value, title: t(`ridePicker.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      )}
      <QueryContent query={ridesQuery} skeleton={<Skeleton rowCount={2} />} isCompact>
        {renderRides}
      </QueryContent>
    </ModalSheet>
  );
}

/**
 * The ride that a ticket is about, or null.
 * @param {{ ride: RideSummary | null }} props
 */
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
          tone="surface"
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
