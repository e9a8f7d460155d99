import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS, RADII, TONES } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import GiftArtwork from "./GiftArtwork";

const ICON_TONES = {
  gift: "accent",
  cup: "brand",
  bag: "success",
  umbrella: "accent",
  headphones: "danger",
  shirt: "info",
  battery: "warning",
  ticket: "info",
};

const ARTWORK_WIDTHS = { tile: 38, cover: 84, hero: 124 };

/**
 * A gift's picture, or its icon's artwork until the picture has loaded or when there is none.
 * `variant` is `tile`, `cover` or `hero`, which shows the picture uncropped.
 */
export default function GiftPicture({ gift, variant = "tile" }) {
  const { apiUrl } = useServices();
  const [loadedUrl, setLoadedUrl] = useState("");
  const isLoaded = loadedUrl === gift.pictureUrl;
  const { background } = TONES[isLoaded ? "neutral" : (ICON_TONES[gift.icon] ?? ICON_TONES.gift)];
  return (
    <View
      aria-hidden
      style={[styles.frame, styles[variant], { backgroundColor: COLORS[background] }]}
    >
      {!isLoaded && <GiftArtwork icon={gift.icon} width={ARTWORK_WIDTHS[variant]} />}
      {gift.pictureUrl && (
        <Image
          source={apiUrl + gift.pictureUrl}
          contentFit={variant === "hero" ? "contain" : "cover"}
          onLoad={() => setLoadedUrl(gift.pictureUrl)}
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
