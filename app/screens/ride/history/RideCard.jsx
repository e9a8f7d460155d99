import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useSelector } from "react-redux";
import { Role } from "../../../api/generated/enums";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import { selectActiveRide } from "../../../store/rides/ridesSlice";
import RideEndpoints from "../RideEndpoints";
import RideHeadline from "./RideHeadline";

function RideCard({ ride }) {
  const navigation = useNavigation();
  const isLive = useSelector((state) => selectActiveRide(state, Role.RIDER)?.id === ride.id);
  return (
    <Card
      variant={isLive ? "selected" : "outlined"}
      onPress={() => navigation.navigate(isLive ? "LiveRide" : "RideDetail", { rideId: ride.id })}
    >
      <RideHeadline ride={ride} />
      <Divider />
      <RideEndpoints ride={ride} />
    </Card>
  );
}

export default memo(RideCard);
