import PinPicker from "../../../components/places/PinPicker";

export default function DestinationPinScreen({ navigation, route }) {
  const { rideId, initialCenter } = route.params;
  return (
    <PinPicker
      kind="destination"
      initialCenter={initialCenter}
      onConfirm={(destination) =>
        navigation.navigate("DestinationEstimate", { rideId, destination })
      }
    />
  );
}
