import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "../../../components/forms/SearchField";
import PlaceSuggestions, { SEARCH_INPUT_PROPS } from "../../../components/places/PlaceSuggestions";
import Screen from "../../../components/screen/Screen";
import Spinner from "../../../components/status/Spinner";
import { useOrderAddress } from "./useOrderAddress";

/** Sets the drop-off of the order `deliveryId` by a search, a pasted location or a pin. */
export default function OrderAddressScreen({ navigation, route }) {
  const { t } = useTranslation("orders");
  const { deliveryId } = route.params;
  const [text, setText] = useState("");
  const { store, selectPlace, isPending } = useOrderAddress(deliveryId);

  return (
    <Screen header={{ title: t("address.title") }}>
      <SearchField
        {...SEARCH_INPUT_PROPS}
        label={t("address.title")}
        placeholder={t("address.placeholder")}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      {isPending ? (
        <Spinner />
      ) : (
        <PlaceSuggestions
          text={text}
          origin={store}
          onSelect={selectPlace}
          onOpenMap={() => navigation.navigate("OrderAddressPin", { deliveryId })}
        />
      )}
    </Screen>
  );
}
