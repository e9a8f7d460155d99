import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSelector } from "react-redux";
import Button from "../../../components/buttons/Button";
import Screen from "../../../components/screen/Screen";
import Text from "../../../components/text/Text";
import { RADII } from "../../../constants/theme";
import { selectApplication } from "../../../store/application/applicationSlice";
import { isItemEditable } from "../items";
import PhotoImage from "./PhotoImage";
import PhotoSourceSheet from "./PhotoSourceSheet";
import UploadStatus from "./UploadStatus";

const MAX_SCALE = 4;

/** Magnifies its children around the fingers for as long as the user pinches. */
function ZoomableView({ children }) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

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

const styles = StyleSheet.create({
  viewport: { flex: 1, borderRadius: RADII.input, overflow: "hidden" },
});
