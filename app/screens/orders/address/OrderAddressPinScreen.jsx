import PinPicker from "../../../components/places/PinPicker";
import { useOrderAddress } from "./useOrderAddress";

export default function OrderAddressPinScreen({ route }) {
  const { store, selectPlace, isPending } = useOrderAddress(route.params.deliveryId);
  return (
    <PinPicker
      kind="customer"
      initialCenter={store}
      isLoading={isPending}
      onConfirm={selectPlace}
    />
  );
}
