import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Touchable from "../../../components/Touchable";
import PhotoImage from "./PhotoImage";

/** A photo that opens at full size. */
export default function PhotoPreview({ kind, aspectRatio, contentFit = "contain" }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  return (
    <Touchable
      label={t("photos.view", { item: t(`items.${kind}`) })}
      onPress={() => navigation.navigate("ApplicationPhoto", { kind })}
      style={{ aspectRatio }}
    >
      <PhotoImage kind={kind} contentFit={contentFit} />
    </Touchable>
  );
}
