import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Ellipse, G, Path, Rect } from "react-native-svg";
import { ART_COLORS, RADII, TONES } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import Artwork from "./Artwork";
import Coin from "./Coin";

const SHAPES = {
  gift: (
    <>
      <Path
        d="M50 32c-6-20-26-20-24-8 1 6 12 8 24 8s23-2 24-8c2-12-18-12-24 8z"
        stroke={ART_COLORS.gold}
      />
      <Rect x="22" y="44" width="56" height="46" rx="4" fill={ART_COLORS.brand} />
      <Rect x="17" y="32" width="66" height="17" rx="4" fill={ART_COLORS.roof} />
      <Rect x="44" y="32" width="12" height="58" fill={ART_COLORS.paleGold} />
    </>
  ),
  cup: (
    <>
      <Path
        d="M38 28q-5-5 0-9t0-9M54 28q-5-5 0-9t0-9"
        stroke={ART_COLORS.stone}
        strokeWidth="3.5"
      />
      <Path d="M70 48h5a10 10 0 0 1 0 20h-8" stroke={ART_COLORS.roof} strokeWidth="6" />
      <Path d="M20 37h52v24q0 24-22 24h-8q-22 0-22-24z" fill={ART_COLORS.brand} />
      <Path d="M20 44h52v5H20zM46 55l7 8h-3l7 8h-9v5h-4v-5h-9l7-8h-3z" fill={ART_COLORS.white} />
      <Rect x="14" y="84" width="66" height="6" rx="3" fill={ART_COLORS.roof} />
    </>
  ),
  bag: (
    <>
      <Path d="M24 34h52l5 50q0 6-6 6H25q-6 0-6-6z" fill={ART_COLORS.cedar} />
      <Path d="M36 42V26a14 14 0 0 1 28 0v16" stroke={ART_COLORS.steel} strokeWidth="4" />
      <Coin transform="translate(50 66) scale(.52)" />
    </>
  ),
  umbrella: (
    <>
      <Path d="M50 10v70a8 8 0 0 1-16 0" stroke={ART_COLORS.steel} strokeWidth="4" />
      <Path d="M8 56a42 41 0 0 1 84 0q-14-10-28 0-14-10-28 0-14-10-28 0z" fill={ART_COLORS.brand} />
      <Path d="M50 15q16 12 14 41-14-10-28 0-2-29 14-41z" fill={ART_COLORS.paleGold} />
    </>
  ),
  headphones: (
    <>
      <Path d="M19 64V48a31 31 0 0 1 62 0v16" stroke={ART_COLORS.steel} />
      <Path d="M28 26a31 31 0 0 1 44 0" stroke={ART_COLORS.steel} strokeWidth="10" />
      <Path d="M20 65v12M80 65v12" stroke={ART_COLORS.brand} strokeWidth="17" />
      <Path d="M31 58v26M69 58v26" stroke={ART_COLORS.steel} strokeWidth="12" />
    </>
  ),
  shirt: (
    <>
      <Path
        d="M37 18q13 12 26 0l15 6 14 22-14 8-6-8v44H28V46l-6 8-14-8 14-22z"
        fill={ART_COLORS.brand}
      />
      <Path d="M37 19q13 16 26 0" stroke={ART_COLORS.darkLeather} strokeWidth="4" />
      <Coin transform="translate(50 54) scale(.48)" />
    </>
  ),
  battery: (
    <>
      <Path d="M44 22v-4c0-14 36-14 36 6v34" stroke={ART_COLORS.steel} strokeWidth="3.5" />
      <Rect x="75" y="56" width="10" height="16" rx="3" fill={ART_COLORS.brand} />
      <Rect x="22" y="20" width="44" height="70" rx="10" fill={ART_COLORS.steel} />
      <Path d="M48 32L33 55h9l-2 16 15-23h-9z" fill={ART_COLORS.gold} />
      <Path d="M35 80h1M43.5 80h1M52 80h1" stroke={ART_COLORS.paleGold} strokeWidth="4" />
    </>
  ),
  ticket: (
    <G transform="rotate(-12 50 54)">
      <Path
        d="M14 30h72q6 0 6 6v11a7 7 0 0 0 0 14v11q0 6-6 6H14q-6 0-6-6V61a7 7 0 0 0 0-14V36q0-6 6-6z"
        fill={ART_COLORS.brand}
      />
      <Path d="M68 36v38" stroke={ART_COLORS.white} strokeWidth="2.5" strokeDasharray="3 6" />
      <Coin transform="translate(42 54) scale(.58)" />
    </G>
  ),
};

/** `icon` is the API's `icon` of a gift. */
function GiftArtwork({ icon, width }) {
  return (
    <Artwork viewWidth={100} viewHeight={100} width={width}>
      <Ellipse cx="50" cy="91" rx="36" ry="4" fill={ART_COLORS.ink} opacity=".1" />
      <G fill="none" strokeWidth="5" strokeLinecap="round" strokeLinejoin="round">
        {SHAPES[icon] ?? SHAPES.gift}
      </G>
    </Artwork>
  );
}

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
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const [loadedUrl, setLoadedUrl] = useState("");
  const isLoaded = loadedUrl === gift.pictureUrl;
  const { background } = TONES[isLoaded ? "neutral" : (ICON_TONES[gift.icon] ?? ICON_TONES.gift)];
  return (
    <View
      aria-hidden
      style={[styles.frame, styles[variant], { backgroundColor: colors[background] }]}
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
