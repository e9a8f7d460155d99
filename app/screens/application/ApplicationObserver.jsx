import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useGetCurrentApplicationQuery } from "../../api/generated/endpoints";
import { i18n } from "../../locales/i18n";
import { selectApplication } from "../../store/application/applicationSlice";
import { recoverPhoto } from "../../store/application/photoThunks";
import { showToast } from "../../utils/toast";

const REVIEW_STATES = ["submitted", "needs_changes"];
const DECISIONS = ["needs_changes", "approved", "rejected"];

/** Announces a reviewer's decision, and reopens the form if the app was killed in the camera. */
export default function ApplicationObserver() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const application = useSelector(selectApplication);
  const state = application?.state;
  const previousStateRef = useRef(state);
  const mayBeOutdated = application === undefined || REVIEW_STATES.includes(state);
  useGetCurrentApplicationQuery(undefined, { skip: !mayBeOutdated });

  useEffect(() => {
    dispatch(recoverPhoto()).then((hasPhoto) => hasPhoto && navigation.navigate("Application"));
  }, [dispatch, navigation]);

  useEffect(() => {
    const previousState = previousStateRef.current;
    previousStateRef.current = state;
    const isNewDecision =
      state !== previousState && REVIEW_STATES.includes(previousState) && DECISIONS.includes(state);
    if (isNewDecision && navigation.getState().routes.at(-1).name !== "Application") {
      showToast(state === "approved" ? "success" : "info", i18n.t(`application:notices.${state}`));
    }
  }, [state, navigation]);

  return null;
}
