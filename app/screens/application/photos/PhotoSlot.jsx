import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import FieldError from "../../../components/forms/FieldError";
import Column from "../../../components/layout/Column";
import ListRow from "../../../components/lists/ListRow";
import Spinner from "../../../components/status/Spinner";
import Text from "../../../components/text/Text";
import { RADII, SHADOWS, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { selectPhotoError, selectPhotoStatus } from "../../../store/application/photoStatusSlice";
import PhotoExample from "./PhotoExample";
import PhotoPreview from "./PhotoPreview";
import PhotoSourceSheet from "./PhotoSourceSheet";
import UploadStatus from "./UploadStatus";

const ASPECT_RATIO = 16 / 10;

/**
 * The add button or the preview for `kind`. `isMarkedWhenEmpty` shows a missing photo as an error.
 */
export default function PhotoSlot({ kind, isMarkedWhenEmpty }) {
  const { t } = useTranslation("application");
  const { colors } = useTheme();
  const status = useSelector((state) => selectPhotoStatus(state, kind));
  const photoError = useSelector((state) => selectPhotoError(state, kind));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMissing = isMarkedWhenEmpty && status === "empty";

  return (
    <Column gap="small">
      {status === "empty" && (
        <ListRow
          label={t("photos.addNamed", { item: t(`items.${kind}`) })}
          leading={<PhotoExample kind={kind} width={92} />}
          title={t("photos.add")}
          titleColor="brandText"
          subtitle={t(`photoTips.${kind}`)}
          onPress={() => setIsSheetOpen(true)}
          style={[
            styles.slot,
            { borderColor: isMissing ? colors.dangerText : colors.borderStrong },
          ]}
        />
      )}
      {status === "preparing" && (
        <View style={[styles.slot, { borderColor: colors.borderStrong }, styles.preparing]}>
          <Spinner />
          <Text variant="secondary">{t("photos.preparing")}</Text>
        </View>
      )}
      {!["empty", "preparing"].includes(status) && (
        <View>
          <PhotoPreview kind={kind} aspectRatio={ASPECT_RATIO} />
          <Button
            title={t("photos.retake")}
            label={t("photos.retakeNamed", { item: t(`items.${kind}`) })}
            icon="camera"
            variant="surface"
            isCompact
            onPress={() => setIsSheetOpen(true)}
            style={styles.retakeButton}
          />
        </View>
      )}
      {status !== "preparing" && <UploadStatus kind={kind} />}
      {isMissing && !photoError && <FieldError message={t("photos.missing")} />}
      {isSheetOpen && <PhotoSourceSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: {
    padding: SPACING.gap,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.card,
  },
  preparing: {
    aspectRatio: ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
  },
  retakeButton: {
    position: "absolute",
    end: SPACING.small,
    bottom: SPACING.small,
    boxShadow: SHADOWS.thumb,
  },
});
