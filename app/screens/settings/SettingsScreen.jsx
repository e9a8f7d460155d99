import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { Role } from "../../api/generated/enums";
import LanguageSwitch from "../../components/buttons/LanguageSwitch";
import SegmentedControl from "../../components/buttons/SegmentedControl";
import Column from "../../components/layout/Column";
import LinkRow from "../../components/lists/LinkRow";
import ListRow from "../../components/lists/ListRow";
import RowList from "../../components/lists/RowList";
import Avatar from "../../components/people/Avatar";
import Screen from "../../components/screen/Screen";
import Spinner from "../../components/status/Spinner";
import Text from "../../components/text/Text";
import { useConfirm } from "../../hooks/useConfirm";
import { selectHasUnsentInput } from "../../store/application/applicationSlice";
import { selectNextQueuedMessage } from "../../store/chat/chatSlice";
import { selectThemePreference, themeSelected } from "../../store/core/preferencesSlice";
import { selectUser } from "../../store/core/sessionSlice";
import { signOut } from "../../store/core/sessionThunks";
import {
  selectDriverProfile,
  selectPendingCompletion,
  selectUnsentReminders,
} from "../../store/driver/driverSlice";
import { selectAssignedJob } from "../../store/driver/selectors";
import { selectActiveRide, selectNextQueuedRating } from "../../store/rides/ridesSlice";
import { selectQueuedAlert } from "../../store/support/safetySlice";
import { selectHasUnsentDraft } from "../../store/support/ticketsSlice";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import PhotoConsentRow from "../driver/PhotoConsentRow";

const THEME_PREFERENCES = ["system", "light", "dark"];

const WARNING_SELECTORS = {
  activeJob: (state) => selectActiveRide(state, Role.RIDER) ?? selectAssignedJob(state),
  unsentCompletion: selectPendingCompletion,
  storeDebts: selectUnsentReminders,
  unsentMessages: (state) =>
    selectNextQueuedMessage(state) || selectHasUnsentDraft(state) || selectQueuedAlert(state),
  unsentRating: selectNextQueuedRating,
  unsentApplication: selectHasUnsentInput,
};

/** Returns the keys of `signOut.warnings` that say what signing out would interrupt or lose. */
function selectSignOutWarnings(state) {
  return Object.keys(WARNING_SELECTORS).filter((name) => WARNING_SELECTORS[name](state));
}

function SignOutRow() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const warnings = useSelector(selectSignOutWarnings, shallowEqual);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    const warningText = warnings.map((name) => t(`signOut.warnings.${name}`)).join(" ");
    const isConfirmed = await confirm({
      icon: warningText ? "warning" : "log-out",
      title: t("signOut.confirmTitle"),
      message: warningText || t("signOut.confirmMessage"),
      confirmLabel: t("signOut.action"),
      isDestructive: Boolean(warningText),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <ListRow
      icon="log-out"
      title={t("signOut.action")}
      trailing={isSigningOut && <Spinner />}
      isDisabled={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}

function ThemeSetting() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const preference = useSelector(selectThemePreference);
  return (
    <Column gap="small">
      <ListRow icon="contrast" title={t("theme.title")} />
      <SegmentedControl
        label={t("theme.title")}
        options={THEME_PREFERENCES.map((value) => ({ value, title: t(`theme.options.${value}`) }))}
        value={preference}
        onChange={(value) => dispatch(themeSelected(value))}
      />
    </Column>
  );
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const user = useSelector(selectUser);
  const driverProfile = useSelector(selectDriverProfile);

  return (
    <Screen header={{ title: t("title"), navigationButton: "menu" }}>
      <RowList>
        <ListRow
          leading={<Avatar name={user.name} size={56} />}
          title={user.name}
          subtitle={isolateLeftToRight(formatPhone(user.phone))}
          trailing={
            <Text variant="label" color="brandText">
              {t("name.edit")}
            </Text>
          }
          onPress={() => navigation.navigate("EditName")}
        />
        <LinkRow
          icon="call"
          title={t("phone.title")}
          onPress={() => navigation.navigate("ChangePhone")}
        />
        {user.roles.includes(Role.DRIVER) && (
          <LinkRow
            icon="card"
            title={t("application:documents.title")}
            onPress={() => navigation.navigate("Documents")}
          />
        )}
        <LinkRow
          icon="bookmark"
          title={t("savedPlaces")}
          onPress={() => navigation.navigate("SavedPlaces")}
        />
        <LinkRow
          icon="people"
          title={t("help:contacts.title")}
          onPress={() => navigation.navigate("TrustedContacts")}
        />
        {driverProfile && user.roles.includes(Role.DRIVER) && <PhotoConsentRow />}
        <ListRow icon="globe" title={t("common:language")} trailing={<LanguageSwitch />} />
        <ThemeSetting />
        <LinkRow
          icon="shield-checkmark"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
        <SignOutRow />
        <LinkRow
          icon="trash"
          tone="danger"
          title={t("deletion.title")}
          titleColor="dangerText"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowList>
      <Text variant="caption" isCentered>
        {t("version", { version: Constants.expoConfig.version })}
      </Text>
    </Screen>
  );
}
