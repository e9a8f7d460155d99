import { useTranslation } from "react-i18next";
import PlaceSearch from "../../../components/places/PlaceSearch";
import { useOrderAddress } from "./useOrderAddress";

/** Sets the drop-off of the order `deliveryId` by a search, a pasted location or a pin. */
export default function OrderAddressScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const { deliveryId } = route.params;
  const { store, selectPlace, isPending } = useOrderAddress(deliveryId);

  return (
    <PlaceSearch
      title={t("address.set")}
      label={t("address.title")}
      placeholder={t("address.placeholder")}
      origin={store}
      isLoading={isPending}
      onSelect={selectPlace}
      onOpenMap={() => navigation.navigate("OrderAddressPin", { deliveryId })}
    />
  );
}
