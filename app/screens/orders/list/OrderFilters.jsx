import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Chip from "../../../components/buttons/Chip";
import ChipRow from "../../../components/buttons/ChipRow";
import SearchField from "../../../components/forms/SearchField";
import Row from "../../../components/layout/Row";
import { selectLocatedOrders } from "../../../store/deliveries/selectors";

/** The search field with the map's button, and a chip for each of several `branches`. */
export default function OrderFilters({ filter, branches, onChange }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const hasLocatedOrders = useSelector((state) => selectLocatedOrders(state).length > 0);

  return (
    <>
      <Row gap="small" align="stretch">
        <SearchField
          label={t("list.search")}
          placeholder={t("list.search")}
          maxLength={INPUT_RULES.createDelivery.customerName.maxLength}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          style={styles.search}
        />
        {hasLocatedOrders && (
          <Chip
            icon="map"
            title={t("map.open")}
            onPress={() => navigation.navigate("CourierMap")}
          />
        )}
      </Row>
      {branches.length > 1 && (
        <ChipRow>
          {[{ name: t("list.allBranches") }, ...branches].map(({ id, name }) => (
            <Chip
              key={id ?? "all"}
              title={name}
              role="radio"
              aria-checked={id === filter.storeId}
              tone={id === filter.storeId ? "brand" : "neutral"}
              onPress={() => onChange({ ...filter, storeId: id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
