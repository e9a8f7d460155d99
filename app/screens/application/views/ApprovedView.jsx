import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useGetProfileQuery } from "../../../api/generated/endpoints";
import { Role } from "../../../api/generated/enums";
import { DrivingIllustration } from "../../../components/art/applicationIllustrations";
import { BarrierIllustration } from "../../../components/art/rideIllustrations";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/status/EmptyState";
import Headline from "../../../components/text/Headline";
import IconParagraph from "../../../components/text/IconParagraph";
import { useWindowSizes } from "../../../hooks/useWindowSizes";
import { homeRouteSelected, selectHasRole } from "../../../store/core/sessionSlice";
import ApplicationLayout from "./ApplicationLayout";

const TIP_ICONS = { online: "power", pin: "keypad", cash: "cash" };

/** For a user who was approved, and does not have the driver role. */
export function MissingRoleView() {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  return (
    <ApplicationLayout
      footer={
        <Button title={t("help:form.title")} onPress={() => navigation.navigate("NewTicket")} />
      }
    >
      <EmptyState
        illustration={<BarrierIllustration />}
        title={t("missingRole.title")}
        message={t("missingRole.message")}
      />
    </ApplicationLayout>
  );
}

export default function ApprovedView({ application }) {
  const { t } = useTranslation("application");
  const { heroIllustrationWidth } = useWindowSizes();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  // The role is missing when its event was lost, or when a reviewer has since revoked it.
  const isDriver = useSelector((state) => selectHasRole(state, Role.DRIVER));
  const { isFetching } = useGetProfileQuery(undefined, { skip: isDriver });

  function openDriverHome() {
    dispatch(homeRouteSelected("DriverHome"));
    navigation.popTo("Menu", { screen: "DriverHome" });
  }

  if (!isDriver && !isFetching) return <MissingRoleView />;

  return (
    <ApplicationLayout
      footer={<Button title={t("approved.start")} isLoading={!isDriver} onPress={openDriverHome} />}
    >
      <Headline
        illustration={
          <DrivingIllustration
            color={application.fields.vehicleColour}
            width={heroIllustrationWidth}
          />
        }
        title={t(application.updateKind ? "update.approvedTitle" : "approved.title")}
        message={t(application.updateKind ? "update.approvedMessage" : "approved.message")}
      />
      {!application.updateKind &&
        Object.entries(TIP_ICONS).map(([name, icon]) => (
          <IconParagraph
            key={name}
            icon={icon}
            title={t(`approved.${name}.title`)}
            text={t(`approved.${name}.text`)}
          />
        ))}
    </ApplicationLayout>
  );
}
