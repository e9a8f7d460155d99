import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { api, useSetOrderLocationMutation } from "../../../api/generated/endpoints";
import { getCoordinate } from "../../../components/places/places";
import { useAutoClose } from "../../../hooks/useAutoClose";
import { useCommand } from "../../../hooks/useCommand";
import { useConfirm } from "../../../hooks/useConfirm";
import { selectStoreOrder } from "../../../store/deliveries/selectors";
import { navigateWhenFocused } from "../../../utils/navigation";
import { showErrorToast } from "../../../utils/toast";
import { isAwaitingCustomer } from "../orderStatus";
import { useLongTripWarning } from "../useLongTripWarning";

/**
 * Returns the order's `store`, and `selectPlace(place)`, which makes `place` its drop-off and then
 * shows the order. It asks first if the delivery is a long one.
 */
export function useOrderAddress(deliveryId) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getLongTripWarning = useLongTripWarning();
  const order = useSelector((state) => selectStoreOrder(state, deliveryId));
  const [estimateTrip, { isFetching }] = api.endpoints.estimateRide.useLazyQuery();
  const setLocation = useCommand(useSetOrderLocationMutation(), {
    onSuccess: () =>
      navigateWhenFocused(navigation, () => {
        navigation.popToTop();
        navigation.navigate("OrderDetail", { deliveryId });
      }),
  });
  // The customer can accept or decline on the link page while this screen is open, after which the
  // address cannot change.
  useAutoClose(!order || !isAwaitingCustomer(order));

  async function selectPlace(place) {
    const destination = getCoordinate(place);
    const { data: estimate, error } = await estimateTrip({
      body: { pickup: getCoordinate(order.store), destination },
    });
    if (error) {
      showErrorToast(error);
      return;
    }
    const warning = getLongTripWarning(estimate);
    const labels = { confirmLabel: t("longTrip.confirm"), cancelLabel: t("longTrip.change") };
    if (warning && !(await confirm({ icon: "time", ...warning, ...labels }))) return;
    // `buildingNote` is cleared, because it describes the previous address.
    const body = { ...destination, destinationName: place.names, buildingNote: "" };
    await setLocation.send({ deliveryId, body });
  }

  return { store: order?.store, selectPlace, isPending: isFetching || setLocation.isPending };
}
