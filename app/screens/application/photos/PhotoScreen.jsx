import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Screen from "../../../components/screen/Screen";
import Text from "../../../components/text/Text";
import { selectApplication } from "../../../store/application/applicationSlice";
import { isItemEditable } from "../items";
import PhotoImage from "./PhotoImage";
import PhotoSourceSheet from "./PhotoSourceSheet";
import UploadStatus from "./UploadStatus";
import ZoomableView from "./ZoomableView";

export default function PhotoScreen({ route }) {
  const { t } = useTranslation("application");
  const { kind } = route.params;
  const isEditable = isItemEditable(useSelector(selectApplication), kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      header={{ title: t(`items.${kind}`) }}
      footer={
        isEditable && (
          <Button
            title={t("photos.retake")}
            icon="camera"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <Text color="textSecondary">{t("photos.zoomHint")}</Text>
      <ZoomableView>
        <PhotoImage kind={kind} allowDownscaling={false} style={StyleSheet.absoluteFill} />
      </ZoomableView>
      <UploadStatus kind={kind} />
      {isSheetOpen && <PhotoSourceSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
