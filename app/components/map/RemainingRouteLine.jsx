import { useMemo } from "react";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { trimRoute } from "../../utils/routeProgress";
import RouteLine from "./RouteLine";

/** The part of `route` that is ahead of the driver of `job`. */
export default function RemainingRouteLine({ job, route }) {
  const position = useDriverPosition(job);
  const coordinates = useMemo(() => trimRoute(route, position), [route, position]);
  return <RouteLine coordinates={coordinates} />;
}
