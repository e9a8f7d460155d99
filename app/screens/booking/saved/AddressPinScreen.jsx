import PinPicker from "../../../components/places/PinPicker";

export default function AddressPinScreen({ navigation, route }) {
  const { savedPlace, initialCenter } = route.params;

  function openForm(newAddress) {
    // Pop this screen first. `popTo` then returns to SavedPlaceForm if it is in the stack, and
    // otherwise replaces AddressSearch with it.
    navigation.pop();
    navigation.popTo("SavedPlaceForm", { savedPlace, newAddress });
  }

  return <PinPicker kind="saved" initialCenter={initialCenter} onConfirm={openForm} />;
}
