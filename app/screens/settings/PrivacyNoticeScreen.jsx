import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useGetConfigQuery } from "../../api/generated/endpoints";
import ArtworkCard from "../../components/layout/ArtworkCard";
import Screen from "../../components/screen/Screen";
import IconDisc from "../../components/text/IconDisc";
import IconParagraph from "../../components/text/IconParagraph";
import Text from "../../components/text/Text";
import { selectConfig } from "../../store/core/configSlice";

const TOPIC_ICONS = {
  account: "person",
  location: "location",
  visibility: "eye",
  links: "link",
  safety: "shield",
  driverPhoto: "person-circle",
  documents: "id-card",
  retention: "time",
  deletion: "trash",
};

export default function PrivacyNoticeScreen() {
  const { t } = useTranslation("settings");
  // `config` can be missing before the first sign-in. The notice then omits the retention days.
  const config = useSelector(selectConfig);
  useGetConfigQuery(undefined, { skip: Boolean(config) });

  function describePeriod(dayCount) {
    return dayCount ? t("privacy.afterDays", { count: dayCount }) : t("privacy.afterLimitedTime");
  }

  const periods = {
    documentPeriod: describePeriod(config?.documentRetentionDays),
    tracePeriod: describePeriod(config?.traceRetentionDays),
    customerPeriod: describePeriod(config?.customerRetentionDays),
  };

  return (
    <Screen header={{ title: t("privacy.title") }}>
      <ArtworkCard artwork={<IconDisc name="shield-checkmark" tone="success" size={56} />}>
        <Text variant="heading">{t("privacy.bannerTitle")}</Text>
        <Text variant="secondary" color="text">
          {t("privacy.bannerMessage")}
        </Text>
      </ArtworkCard>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <IconParagraph
          key={topic}
          icon={icon}
          title={t(`privacy.${topic}.title`)}
          text={t(`privacy.${topic}.text`, periods)}
        />
      ))}
    </Screen>
  );
}
