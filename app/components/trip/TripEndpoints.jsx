import Column from "../layout/Column";
import EndpointRow from "./EndpointRow";

/** A trip's two addresses. `startLabel` and `endLabel` name the ends for a screen reader. */
export default function TripEndpoints({ startName, endName, startLabel, endLabel }) {
  return (
    <Column gap="gap">
      <EndpointRow kind="start" kindLabel={startLabel} title={startName} />
      <EndpointRow kind="end" kindLabel={endLabel} title={endName} />
    </Column>
  );
}
