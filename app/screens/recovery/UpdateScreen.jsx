import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import {
  useChangeDriverStatusMutation,
  useGetConfigQuery,
  useListActiveDeliveriesQuery,
} from "../../api/generated/endpoints";
import { DriverStatus, Role } from "../../api/generated/enums";
import { RideIllustration } from "../../components/art/accountIllustrations";
import Button from "../../components/buttons/Button";
import Screen from "../../components/screen/Screen";
import EmptyState from "../../components/status/EmptyState";
import { useConfig } from "../../hooks/useConfig";
import { useServices } from "../../hooks/useServices";
import { useWindowSizes } from "../../hooks/useWindowSizes";
import { selectIsOnline } from "../../store/core/connectionSlice";
import { selectHasRole } from "../../store/core/sessionSlice";
import { selectIsOtherSessionDriving } from "../../store/driver/driverSlice";
import { selectIsOnDuty } from "../../store/driver/selectors";

/** Takes a driver off duty, because this screen has no control for that. */
function useEndDuty() {
  const isOnDuty = useSelector(
    (state) => selectIsOnDuty(state) && !selectIsOtherSessionDriving(state),
  );
  const isOnline = useSelector(selectIsOnline);
  const [changeStatus] = useChangeDriverStatusMutation();

  useEffect(() => {
    if (isOnDuty && isOnline) changeStatus({ body: { status: DriverStatus.OFFLINE } });
  }, [isOnDuty, isOnline, changeStatus]);
}

/** Replaces the app while its version is below the server's minimum. */
export default function UpdateScreen() {
  const { t } = useTranslation("recovery");
  const { apiUrl, links } = useServices();
  const { illustrationWidth } = useWindowSizes();
  const { appStoreUrl, playStoreUrl } = useConfig();
  const isStoreOwner = useSelector((state) => selectHasRole(state, Role.STORE));
  const storeUrl = Platform.OS === "ios" ? appStoreUrl : playStoreUrl;

  // Keep both current: a lower minimum app version or an active order closes this screen.
  useGetConfigQuery();
  useListActiveDeliveriesQuery(undefined, { skip: !isStoreOwner });
  useEndDuty();

  return (
    <Screen
      header={{ navigationButton: "none" }}
      footer={
        <Button
          title={t("update.action")}
          icon="download"
          onPress={() => links.openUrl(storeUrl ?? apiUrl)}
        />
      }
    >
      <EmptyState
        illustration={<RideIllustration width={illustrationWidth} />}
        title={t("update.title")}
        message={t("update.message")}
      />
    </Screen>
  );
}
