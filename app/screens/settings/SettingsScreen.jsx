import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Card from "../../components/Card";
import Divider from "../../components/Divider";
import LanguageSwitch from "../../components/LanguageSwitch";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import Text from "../../components/Text";
import { selectUser } from "../../store/core/sessionSlice";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import SettingsLink from "./SettingsLink";
import SignOutRow from "./SignOutRow";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const user = useSelector(selectUser);

  return (
    <Screen header={{ title: t("title"), navigationButton: "menu" }} background="panel">
      <Section title={t("groups.account")}>
        <Card>
          <SettingsLink
            icon="person"
            title={t("name.label")}
            subtitle={user.name}
            onPress={() => navigation.navigate("EditName")}
          />
          <Divider />
          <ListRow
            icon="call"
            tone="brand"
            title={t("phone")}
            subtitle={isolateLeftToRight(formatPhone(user.phone))}
          />
          <Divider />
          <SettingsLink
            icon="bookmark"
            title={t("savedPlaces")}
            onPress={() => navigation.navigate("SavedPlaces")}
          />
        </Card>
      </Section>
      <Section title={t("groups.app")}>
        <Card>
          <ListRow
            icon="globe"
            tone="brand"
            title={t("common:language")}
            trailing={<LanguageSwitch />}
          />
          <Divider />
          <SettingsLink
            icon="shield-checkmark"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("PrivacyNotice")}
          />
        </Card>
      </Section>
      <Card>
        <SignOutRow />
        <Divider />
        <SettingsLink
          icon="trash"
          tone="danger"
          title={t("deletion.title")}
          titleColor="dangerText"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Card>
      <Text variant="caption" isCentered>
        {t("version", { version: Constants.expoConfig.version })}
      </Text>
    </Screen>
  );
}
