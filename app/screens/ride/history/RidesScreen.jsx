import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { Role } from "../../../api/generated/enums";
import { HandlebarIllustration, RoadIllustration } from "../../../components/art/rideIllustrations";
import Button from "../../../components/buttons/Button";
import SegmentedControl from "../../../components/buttons/SegmentedControl";
import Touchable from "../../../components/buttons/Touchable";
import PagedList from "../../../components/lists/PagedList";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import { SPACING } from "../../../constants/theme";
import { useRefetchOnReturn } from "../../../hooks/useRefetchOnReturn";
import { useRideHistory } from "../../../hooks/useRideHistory";
import { selectHasRole } from "../../../store/core/sessionSlice";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import RideEndpoints from "../RideEndpoints";
import RideHeadline from "./RideHeadline";

const ROLES = {
  [Role.DRIVER]: { homeRouteName: "DriverHome", Illustration: HandlebarIllustration },
  [Role.RIDER]: { homeRouteName: "Home", Illustration: RoadIllustration },
};

const RideRow = memo(function RideRow({ ride, viewerRole }) {
  const navigation = useNavigation();
  const isLive = useSelector((state) => selectActiveRide(state, Role.RIDER)?.id === ride.id);
  return (
    <Touchable
      onPress={() => navigation.navigate(isLive ? "LiveRide" : "RideDetail", { rideId: ride.id })}
      style={styles.rideRow}
    >
      <RideHeadline ride={ride} viewerRole={viewerRole} />
      <RideEndpoints ride={ride} />
    </Touchable>
  );
});

export default function RidesScreen({ navigation }) {
  const { t } = useTranslation("ride");
  const isDriver = useSelector((state) => selectHasRole(state, Role.DRIVER));
  const [selectedRole, setSelectedRole] = useState(Role.DRIVER);
  const role = isDriver ? selectedRole : Role.RIDER;
  const history = useRideHistory(role);
  useRefetchOnReturn(history.refetch);
  const { homeRouteName, Illustration } = ROLES[role];

  const roleOptions = Object.keys(ROLES).map((value) => ({
    value,
    title: t(`history.${value}.tab`),
  }));

  const emptyState = (
    <EmptyState
      illustration={<Illustration />}
      title={t("history.emptyTitle")}
      message={t(`history.${role}.emptyMessage`)}
    >
      <Button
        title={t(`history.${role}.emptyAction`)}
        isCompact
        onPress={() => navigation.navigate(homeRouteName)}
      />
    </EmptyState>
  );

  return (
    <Screen header={{ title: t("history.title"), navigationButton: "menu" }} isScrollable={false}>
      {isDriver && (
        <SegmentedControl
          label={t("history.title")}
          options={roleOptions}
          value={role}
          onChange={setSelectedRole}
          style={styles.tabs}
        />
      )}
      <PagedList
        key={role}
        list={history}
        emptyState={emptyState}
        hasDividers
        renderItem={({ item }) => <RideRow ride={item} viewerRole={role} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rideRow: { gap: SPACING.small, paddingVertical: SPACING.tiny },
  tabs: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.small },
});
