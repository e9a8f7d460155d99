import PinPicker from "../../components/places/PinPicker";
import { continuePlanning } from "./tripNavigation";

export default function EndpointPinScreen({ navigation, route }) {
  const { trip, field, initialCenter } = route.params;
  return (
    <PinPicker
      kind={field}
      initialCenter={initialCenter}
      onConfirm={(place) => continuePlanning(navigation, { ...trip, [field]: place })}
    />
  );
}
