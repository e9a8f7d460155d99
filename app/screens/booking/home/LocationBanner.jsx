import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import Banner from "../../../components/status/Banner";
import { useServices } from "../../../hooks/useServices";

/** Explains a `problem` of findPickupProblem. `onAllow` asks for a missing permission. */
export default function LocationBanner({ problem, onAllow }) {
  const { t } = useTranslation("booking");
  const { links } = useServices();
  const resolveProblem = {
    denied: onAllow,
    approximate: links.openAppSettings,
    disabled: links.openLocationSettings,
  }[problem];

  return (
    <Banner
      icon={resolveProblem ? "location" : "warning"}
      title={t(`location.${problem}.title`)}
      message={t(`location.${problem}.message`)}
      action={
        resolveProblem && (
          <Button
            title={t(`location.${problem}.action`)}
            variant="surface"
            isCompact
            onPress={resolveProblem}
          />
        )
      }
    />
  );
}
