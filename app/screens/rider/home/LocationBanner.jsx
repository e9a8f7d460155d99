import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Banner from "../../../components/Banner";
import Button from "../../../components/Button";
import LocationPermissionSheet from "../../../components/LocationPermissionSheet";
import { useServices } from "../../../hooks/useServices";
import { selectLocationPermission } from "../../../store/core/locationSlice";

/** Explains an `issue` of findLocationIssue. A user who was never asked sees the reason at once. */
export default function LocationBanner({ issue }) {
  const { t } = useTranslation("rider");
  const { links } = useServices();
  const isFocused = useIsFocused();
  const { status } = useSelector(selectLocationPermission);
  const [isSheetOpen, setIsSheetOpen] = useState(status === "undetermined");

  const resolveIssue = {
    denied: () => setIsSheetOpen(true),
    approximate: links.openAppSettings,
    disabled: links.openLocationSettings,
  }[issue];

  return (
    <>
      <Banner
        icon={resolveIssue ? "location" : "warning"}
        title={t(`location.${issue}.title`)}
        message={t(`location.${issue}.message`)}
        action={
          resolveIssue && (
            <Button
              title={t(`location.${issue}.action`)}
              variant="surface"
              isCompact
              onPress={resolveIssue}
            />
          )
        }
      />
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
