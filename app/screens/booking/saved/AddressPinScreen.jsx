import PinPicker from "../places/PinPicker";

export default function AddressPinScreen({ navigation, route }) {
  const { savedPlace, initialCenter } = route.params;

  function openForm(newAddress) {
    // The form then replaces the search screen, unless it is already open under it.
    navigation.pop();
    navigation.popTo("SavedPlaceForm", { savedPlace, newAddress });
  }

  return <PinPicker kind="saved" initialCenter={initialCenter} onConfirm={openForm} />;
}
