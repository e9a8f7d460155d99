import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { COLORS, RADII, TONES } from "../constants/theme";
import { useServices } from "../hooks/useServices";
import Icon from "./Icon";

const GIFT_ICONS = {
  gift: { name: "gift", tone: "accent" },
  cup: { name: "cafe", tone: "brand" },
  bag: { name: "bag-handle", tone: "success" },
  umbrella: { name: "umbrella", tone: "accent" },
  headphones: { name: "headset", tone: "danger" },
  shirt: { name: "shirt", tone: "info" },
  battery: { name: "battery-charging", tone: "warning" },
  ticket: { name: "ticket", tone: "info" },
};

const ICON_SIZES = { tile: 24, cover: 56, hero: 76 };

/**
 * A gift's picture over its icon, which shows until the picture has loaded or when there is none.
 * `variant` is `tile`, `cover` or `hero`, which shows the picture uncropped.
 */
export default function GiftPicture({ gift, variant = "tile" }) {
  const { apiUrl } = useServices();
  const icon = GIFT_ICONS[gift.icon] ?? GIFT_ICONS.gift;
  const { background, foreground } = TONES[icon.tone];
  return (
    <View
      aria-hidden
      style={[styles.frame, styles[variant], { backgroundColor: COLORS[background] }]}
    >
      <Icon name={icon.name} size={ICON_SIZES[variant]} color={foreground} />
      {gift.pictureUrl && (
        <Image
          source={apiUrl + gift.pictureUrl}
          contentFit={variant === "hero" ? "contain" : "cover"}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  tile: { width: 48, height: 48, borderRadius: RADII.input },
  cover: { width: "100%", aspectRatio: 3 / 2 },
  hero: { width: "100%", aspectRatio: 2, borderRadius: RADII.card },
});
