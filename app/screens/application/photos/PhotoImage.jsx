import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Touchable from "../../../components/buttons/Touchable";
import Spinner from "../../../components/status/Spinner";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { selectIsSocketConnected } from "../../../store/core/connectionSlice";
import { usePhotoSource } from "./usePhotoSource";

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
