import { useId } from "react";
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { ART_COLORS, VEHICLE_COLORS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** The side view as SVG elements in a 320 by 220 box, for use inside a drawing. */
export default function TukTukShape({ color = "orange" }) {
  const { colors } = useTheme();
  const id = useId();
  const paint = VEHICLE_COLORS[color];
  // The outline separates the dark canopy and tyres from the dark theme's backgrounds.
  const outline = { stroke: colors.artOutline, strokeWidth: 3 };
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}body`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={paint.light} />
          <Stop offset="1" stopColor={paint.base} />
        </LinearGradient>
        <LinearGradient id={`${id}canopy`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ART_COLORS.slate} />
          <Stop offset="1" stopColor={ART_COLORS.charcoal} />
        </LinearGradient>
        <LinearGradient id={`${id}glass`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={ART_COLORS.paleGlass} />
          <Stop offset="1" stopColor={ART_COLORS.glass} />
        </LinearGradient>
      </Defs>
      <Ellipse cx="164" cy="206" rx="140" ry="7" fill={ART_COLORS.ink} opacity=".13" />
      <Path d="M84 124V92q0-10 10-10h4q9 0 10 10l3 32z" fill={ART_COLORS.darkLeather} />
      <Rect x="92" y="118" width="50" height="16" rx="8" fill={ART_COLORS.leather} />
      <Path d="M176 140v-34q0-7 7-7t7 7l2 34z" fill={ART_COLORS.darkLeather} />
      <Rect x="176" y="130" width="38" height="13" rx="6.5" fill={ART_COLORS.leather} />
      <Path
        d="M246 124l-12-22h-13"
        fill="none"
        stroke={ART_COLORS.charcoal}
        strokeWidth="6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="166" y="40" width="7" height="126" rx="3" fill={ART_COLORS.charcoal} />
      <Path d="M226 40h20q6 0 8 6l22 66h-32z" fill={ART_COLORS.gold} />
      <Path d="M235 50h11l19 55h-15z" fill={`url(#${id}glass)`} />
      <Path
        d="M30 120V64q0-44 46-46 84-4 152 2 24 2 27 20 1 6-6 6H104q-18 0-18 18v56z"
        fill={`url(#${id}canopy)`}
        {...outline}
      />
      <Path
        d="M58 31q9-5 22-5 76-3 142 1"
        fill="none"
        stroke={ART_COLORS.white}
        strokeOpacity=".22"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Rect x="44" y="60" width="28" height="36" rx="10" fill={`url(#${id}glass)`} />
      <Path
        d="M104 46h120q-7.5 11-15 0-7.5 11-15 0-7.5 11-15 0-7.5 11-15 0-7.5 11-15 0-7.5 11-15 0-7.5 11-15 0-7.5 11-15 0z"
        fill={ART_COLORS.gold}
      />
      <Path
        d="M26 122q0-8 8-8h72q12 0 16 11l10 28q3 9 13 9h17v-18q0-4 4-4h38q4 0 5 4l3 18h16q12 0 13-12l3-40h32q10 14 10 32 0 8-4 14l-30 26H42q-16 0-16-16z"
        fill={`url(#${id}body)`}
      />
      <Path d="M26 127h96l3 8H26z" fill={ART_COLORS.paleGold} />
      <Rect x="120" y="175" width="122" height="9" rx="4.5" fill={ART_COLORS.charcoal} />
      <Rect x="21" y="141" width="9" height="17" rx="4" fill={ART_COLORS.tailLight} />
      <Path d="M46 182a36 36 0 0 1 72 0z" fill={paint.dark} />
      <G>
        <Circle cx="82" cy="180" r="26" fill={ART_COLORS.ink} {...outline} />
        <Circle cx="82" cy="180" r="14" fill={ART_COLORS.silver} />
        <Circle cx="82" cy="180" r="5" fill={ART_COLORS.steel} />
      </G>
      <G>
        <Circle cx="274" cy="181" r="25" fill={ART_COLORS.ink} {...outline} />
        <Circle cx="274" cy="181" r="13" fill={ART_COLORS.silver} />
        <Circle cx="274" cy="181" r="5" fill={ART_COLORS.steel} />
      </G>
      <Path
        d="M240 180a34 34 0 0 1 63-17q2 5-4 5h-26q-14 0-22 13-2 3-7 3-4 0-4-4z"
        fill={ART_COLORS.gold}
      />
      <Ellipse
        cx="285"
        cy="128"
        rx="7"
        ry="10"
        fill={ART_COLORS.lamp}
        stroke={ART_COLORS.charcoal}
        strokeWidth="3"
      />
    </>
  );
}
