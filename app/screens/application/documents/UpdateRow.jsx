import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useStartDriverUpdateMutation } from "../../../api/generated/endpoints";
import { ApplicationState } from "../../../api/generated/enums";
import LinkRow from "../../../components/lists/LinkRow";
import Spinner from "../../../components/status/Spinner";
import { useCommand } from "../../../hooks/useCommand";
import { useIsMounted } from "../../../hooks/useIsMounted";
import { REVIEW_STATES, selectApplication } from "../../../store/application/applicationSlice";
import { navigateWhenFocused } from "../../../utils/navigation";
import { showErrorToast } from "../../../utils/toast";

const SENT_STATES = [...REVIEW_STATES, ApplicationState.REJECTED];

/** Starts or opens the driver's update of `kind`. Once sent, its state replaces `subtitle`. */
export default function UpdateRow({ kind, subtitle, ...rowProps }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  const application = useSelector(selectApplication);
  const isSent = application?.updateKind === kind && SENT_STATES.includes(application.state);
  const isMounted = useIsMounted();

  // On DriverHome, an offer unmounts this row and the screen keeps its focus.
  function openApplication() {
    navigateWhenFocused(navigation, () => isMounted() && navigation.navigate("Application"));
  }

  const startUpdate = useCommand(useStartDriverUpdateMutation(), {
    onSuccess: openApplication,
    onError: (error) => {
      showErrorToast(error);
      if (error.code === "active_application_exists") openApplication();
    },
  });

  return (
    <LinkRow
      subtitle={isSent ? t(`states.${application.state}`) : subtitle}
      onPress={isSent ? openApplication : () => startUpdate.send({ body: { kind } })}
      {...(startUpdate.isPending && { trailing: <Spinner /> })}
      {...rowProps}
    />
  );
}
