import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import Icon from "../../../components/Icon";
import Spinner from "../../../components/Spinner";
import Text from "../../../components/Text";
import { COLORS, RADII, SPACING } from "../../../constants/theme";
import { useServices } from "../../../hooks/useServices";
import {
  findPhotoUrl,
  selectApplication,
  selectLocalPhotos,
} from "../../../store/application/applicationSlice";
import { getRemotePhotoSource } from "../../../store/application/photoThunks";
import { selectIsSocketConnected } from "../../../store/core/connectionSlice";

/** Prefers the phone's copy, unless another phone has replaced the photo since its upload. */
function usePhotoSource(kind) {
  const dispatch = useDispatch();
  const { photos } = useServices();
  const url = findPhotoUrl(useSelector(selectApplication), kind);
  const { fileName, uploadedUrl } = useSelector(selectLocalPhotos)[kind] ?? {};

  return useMemo(() => {
    if (fileName && (!uploadedUrl || uploadedUrl === url))
      return { uri: photos.getPhotoUri(fileName) };
    return url && dispatch(getRemotePhotoSource(url));
  }, [fileName, uploadedUrl, url, photos, dispatch]);
}

/** Fills its parent with the photo of `kind`, which no image cache keeps. */
export default function PhotoImage({ kind, ...imageProps }) {
  const { t } = useTranslation("application");
  const source = usePhotoSource(kind);
  const isConnected = useSelector(selectIsSocketConnected);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState(null);
  // A new photo or a change of the connection starts another attempt.
  if (failure && (failure.source !== source || failure.isConnected !== isConnected))
    setFailure(null);

  if (failure) {
    return (
      <View style={styles.frame}>
        <Icon name="cloud-offline" color="textSecondary" />
        <Text variant="caption" isCentered>
          {t("photos.loadFailed")}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {source ? !isLoaded && <Spinner /> : <Icon name="image" color="muted" />}
      <Image
        source={source}
        accessibilityLabel={t(`items.${kind}`)}
        cachePolicy="none"
        contentFit="contain"
        onLoad={() => setIsLoaded(true)}
        onError={() => setFailure({ source, isConnected })}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
    borderRadius: RADII.input,
    overflow: "hidden",
    backgroundColor: COLORS.control,
  },
});
