import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import PhotoImage from "./PhotoImage";

/** A thumbnail of the photo of `kind`, which opens PhotoScreen. */
export default function PhotoPreview({ kind, aspectRatio, ...imageProps }) {
  const { t } = useTranslation("application");
  const navigation = useNavigation();
  return (
    <PhotoImage
      kind={kind}
      label={t("photos.view", { item: t(`items.${kind}`) })}
      onPress={() => navigation.navigate("ApplicationPhoto", { kind })}
      style={{ aspectRatio }}
      {...imageProps}
    />
  );
}
