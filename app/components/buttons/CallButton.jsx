import { useServices } from "../../hooks/useServices";
import IconButton from "./IconButton";

/** A round button that dials `phone`. Renders nothing without a number. */
export default function CallButton({ phone, label }) {
  const { links } = useServices();
  if (!phone) return null;
  return (
    <IconButton
      icon="call"
      label={label}
      variant="neutral"
      onPress={() => links.openDialer(phone)}
    />
  );
}
