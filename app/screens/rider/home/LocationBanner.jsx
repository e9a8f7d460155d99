import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import LocationPermissionSheet from "../../../components/LocationPermissionSheet";
import { useServices } from "../../../hooks/useServices";
import { selectLocationPermission } from "../../../store/core/locationSlice";

/** Explains a `problem` of findPickupProblem. A user who was never asked sees the reason at once. */
export default function LocationBanner({ problem }) {
  const { t } = useTranslation("rider");
  const { links } = useServices();
  const isFocused = useIsFocused();
  const { status } = useSelector(selectLocationPermission);
  const [isSheetOpen, setIsSheetOpen] = useState(status === "undetermined");

  const resolveProblem = {
    denied: () => setIsSheetOpen(true),
    approximate: links.openAppSettings,
    disabled: links.openLocationSettings,
  }[problem];

  return (
    <>
      {!isSheetOpen && (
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
      )}
      {isSheetOpen && isFocused && (
        <LocationPermissionSheet
          title={t("location.reason.title")}
          message={t("location.reason.message")}
          onGranted={() => setIsSheetOpen(false)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
