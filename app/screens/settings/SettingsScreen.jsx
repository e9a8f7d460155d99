import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import LanguageSwitch from "../../components/buttons/LanguageSwitch";
import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import LinkRow from "../../components/lists/LinkRow";
import ListRow from "../../components/lists/ListRow";
import Avatar from "../../components/people/Avatar";
import Screen from "../../components/screen/Screen";
import Text from "../../components/text/Text";
import { selectUser } from "../../store/core/sessionSlice";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";
import SignOutRow from "./SignOutRow";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const user = useSelector(selectUser);

  return (
    <Screen header={{ title: t("title"), navigationButton: "menu" }} background="panel">
      <Card onPress={() => navigation.navigate("EditName")}>
        <ListRow
          leading={<Avatar name={user.name} size={56} />}
          title={user.name}
          subtitle={isolateLeftToRight(formatPhone(user.phone))}
          trailing={
            <Text variant="label" color="brandText">
              {t("name.edit")}
            </Text>
          }
        />
      </Card>
      <Card>
        <LinkRow
          icon="bookmark"
          title={t("savedPlaces")}
          onPress={() => navigation.navigate("SavedPlaces")}
        />
        <Divider />
        <ListRow
          icon="globe"
          tone="brand"
          title={t("common:language")}
          trailing={<LanguageSwitch />}
        />
        <Divider />
        <LinkRow
          icon="shield-checkmark"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </Card>
      <Card>
        <SignOutRow />
        <Divider />
        <LinkRow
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
