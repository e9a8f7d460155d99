import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import LockedIllustration from "../../components/art/LockedIllustration";
import Button from "../../components/buttons/Button";
import Screen from "../../components/screen/Screen";
import EmptyState from "../../components/status/EmptyState";
import { useServices } from "../../hooks/useServices";

/** `supportPhone` is null when the operator has configured none. */
export default function SuspendedView({ supportPhone }) {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const { links } = useServices();
  return (
    <Screen
      footer={
        <>
          {supportPhone && (
            <Button
              title={t("suspended.callSupport")}
              icon="call"
              onPress={() => links.openDialer(supportPhone)}
            />
          )}
          <Button
            title={t("code.changeNumber")}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        illustration={<LockedIllustration />}
        title={t("suspended.title")}
        message={t("errors.account_suspended")}
      />
    </Screen>
  );
}
