import { useTranslation } from "react-i18next";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Text from "../text/Text";
import TripConnector from "./TripConnector";

function Endpoint({ label, name }) {
  return (
    <Column accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
    </Column>
  );
}

/** A trip's two addresses, labelled "Pickup" and "Destination" by default. */
export default function TripEndpoints({ startName, endName, startLabel, endLabel }) {
  const { t } = useTranslation();
  return (
    <Row>
      <TripConnector />
      <Column gap="small" isFlexible>
        <Endpoint label={startLabel ?? t("pickup")} name={startName} />
        <Endpoint label={endLabel ?? t("destination")} name={endName} />
      </Column>
    </Row>
  );
}
