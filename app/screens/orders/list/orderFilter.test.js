import { buildStoreOrder } from "../../../../dev/testing/deliveryFactories";
import { filterOrders } from "./orderFilter";

const ORDER = buildStoreOrder({
  number: 34,
  customerName: "أحمد Jaoudé",
  customerPhone: "+9613555000",
});

test.each(["jaoude", "احمد", "03 555", "+961 3 555 000", "34", "#٣٤"])(
  "%j finds only its order",
  (query) => {
    expect(filterOrders([buildStoreOrder(), ORDER], { query })).toEqual([ORDER]);
  },
);
