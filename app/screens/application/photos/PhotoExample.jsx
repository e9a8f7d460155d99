import { Circle, G, Path, Rect } from "react-native-svg";
import { PhotoKind } from "../../../api/generated/enums";
import Artwork from "../../../components/art/Artwork";
import TukTukShape from "../../../components/art/TukTukShape";
import { ART_COLORS } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";

/** A head and shoulders in a 32 by 36 box, placed by `transform`. */
function Portrait({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M2 36q0-12 14-12t14 12z" fill={ART_COLORS.slate} />
      <Rect x="13" y="19" width="6" height="8" rx="3" fill={ART_COLORS.stone} />
      <Circle cx="16" cy="14" r="8" fill={ART_COLORS.stone} />
      <Path d="M7.6 14a8.4 9.5 0 0 1 16.8 0q-3-1-4-4-6 3-12.8 4z" fill={ART_COLORS.charcoal} />
    </G>
  );
}

/** A card with a band of `color`, and the path `textLines` in place of its text. */
function DocumentCard({ color, textLines, children }) {
  return (
    <>
      <Rect x="26" y="17" width="108" height="66" rx="7" fill={ART_COLORS.white} />
      <Path d="M26 31v-7q0-7 7-7h94q7 0 7 7v7z" fill={color} />
      <Path d={textLines} stroke={ART_COLORS.silver} strokeWidth="4" strokeLinecap="round" />
      {children}
    </>
  );
}

const SUBJECTS = {
  [PhotoKind.ID_FRONT]: (
    <DocumentCard color={ART_COLORS.cedar} textLines="M76 45h48M76 57h34M76 69h42">
      <Rect x="34" y="39" width="32" height="36" rx="3" fill={ART_COLORS.glass} />
      <Portrait transform="translate(34 39)" />
    </DocumentCard>
  ),
  [PhotoKind.ID_BACK]: (
    <DocumentCard color={ART_COLORS.cedar} textLines="M36 41h88M36 51h56">
      <Path
        d="M34 68h92"
        stroke={ART_COLORS.charcoal}
        strokeWidth="14"
        strokeDasharray="2 2 5 2 1 3 3 2"
      />
    </DocumentCard>
  ),
  [PhotoKind.LICENCE]: (
    <DocumentCard color={ART_COLORS.roof} textLines="M64 45h20M64 55h14M36 71h48">
      <G fill="none" stroke={ART_COLORS.charcoal} strokeWidth="2.5">
        <Circle cx="45" cy="50" r="10" />
        <Path d="M35 49h20M45 49v11" />
      </G>
      <Rect x="94" y="39" width="32" height="36" rx="3" fill={ART_COLORS.glass} />
      <Portrait transform="translate(94 39)" />
    </DocumentCard>
  ),
  [PhotoKind.VEHICLE]: (
    <G transform="translate(25 12) scale(.36)">
      <TukTukShape />
    </G>
  ),
  [PhotoKind.SELFIE]: (
    <>
      <Portrait transform="translate(36.8 2.8) scale(2.7)" />
      <Path
        d="M72 44v1M88 44v1M73 52q7 6 14 0"
        fill="none"
        stroke={ART_COLORS.charcoal}
        strokeWidth="3"
        strokeLinecap="round"
      />
    </>
  ),
};

/** A drawing of a well-framed photo of `kind`. */
export default function PhotoExample({ kind, width }) {
  const { colors } = useTheme();
  return (
    <Artwork viewWidth={160} viewHeight={100} width={width}>
      <Rect width="160" height="100" rx="12" fill={colors.artMountain} />
      {SUBJECTS[kind]}
      <Path
        d="M9 22v-7q0-7 7-7h7M137 8h7q7 0 7 7v7M151 78v7q0 7-7 7h-7M23 92h-7q-7 0-7-7v-7"
        fill="none"
        stroke={ART_COLORS.brand}
        strokeWidth="3"
        strokeLinecap="round"
      />
    </Artwork>
  );
}
