import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Touchable from "../../../components/buttons/Touchable";
import Spinner from "../../../components/status/Spinner";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useServices } from "../../../hooks/useServices";
import { useTheme } from "../../../hooks/useTheme";
import {
  findPhotoUrl,
  selectApplication,
  selectLocalPhotos,
} from "../../../store/application/applicationSlice";
import { getRemotePhotoSource } from "../../../store/application/photoThunks";
import { selectIsSocketConnected } from "../../../store/core/connectionSlice";

/**
 * Returns the local file of `kind`, unless the server's `url` differs from its `uploadedUrl`, which
 * means that another phone replaced the photo.
 */
function usePhotoSource(kind) {
  const dispatch = useDispatch();
  const { photos } = useServices();
  const url = findPhotoUrl(useSelector(selectApplication), kind);
  const { fileName, uploadedUrl } = useSelector(selectLocalPhotos)[kind] ?? {};

  return useMemo(() => {
    const isLocalCopyCurrent = fileName && (!uploadedUrl || uploadedUrl === url);
    if (isLocalCopyCurrent) return { uri: photos.getPhotoUri(fileName) };
    return url && dispatch(getRemotePhotoSource(url));
  }, [fileName, uploadedUrl, url, photos, dispatch]);
}

/**
 * The photo of `kind`, which no image cache keeps. With `onPress` it is a button named `label`.
 * After a failed load, a tap loads it again.
 */
export default function PhotoImage({ kind, label, onPress, style, ...imageProps }) {
  const { t } = useTranslation("application");
  const { colors } = useTheme();
  const source = usePhotoSource(kind);
  const isConnected = useSelector(selectIsSocketConnected);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);
  // Retry a failed load when `source` or `isConnected` differs from its value at the failure.
  if (failure && (failure.source !== source || failure.isConnected !== isConnected)) {
    setFailure(null);
  }

  if (failure) {
    return (
      <Touchable
        onPress={() => setFailure(null)}
        style={[styles.frame, { backgroundColor: colors.panel }, style]}
      >
        <Icon name="refresh" color="brandText" />
        <Text variant="caption" isCentered>
          {t("photos.loadFailed")}
        </Text>
      </Touchable>
    );
  }

  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      label={label}
      onPress={onPress}
      style={[styles.frame, { backgroundColor: colors.panel }, style]}
    >
      {source ? !isLoaded && <Spinner /> : <Icon name="image" color="muted" />}
      <Image
        source={source}
        accessible
        accessibilityLabel={t(`items.${kind}`)}
        cachePolicy="none"
        contentFit="contain"
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailure({ source, isConnected })}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
    borderRadius: RADII.input,
    overflow: "hidden",
  },
});
