import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ApplicationState } from "../../api/generated/enums";
import TukTukSide from "../../components/art/TukTukSide";
import ArtworkCard from "../../components/layout/ArtworkCard";
import Text from "../../components/text/Text";
import { selectApplication } from "../../store/application/applicationSlice";

/** The drawer's link to the application, with its state. */
export default function ApplicationCard({ onPress }) {
  const { t } = useTranslation("application");
  const state = useSelector(selectApplication)?.state;
  return (
    <ArtworkCard artwork={<TukTukSide width={84} />} onPress={onPress}>
      <Text variant="label">{t("common:drawer.driveWithUs")}</Text>
      {state && state !== ApplicationState.APPROVED && (
        <Text variant="secondary">{t(`states.${state}`)}</Text>
      )}
    </ArtworkCard>
  );
}
