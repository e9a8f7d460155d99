import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Circle, G, Path } from "react-native-svg";
import ArchFrame from "../../components/art/ArchFrame";
import Landscape from "../../components/art/Landscape";
import TukTukShape from "../../components/art/TukTukShape";
import Button from "../../components/buttons/Button";
import Footer from "../../components/layout/Footer";
import EmptyState from "../../components/status/EmptyState";
import { ART_COLORS, SIZES, SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useTheme } from "../../hooks/useTheme";
import { useWindowSizes } from "../../hooks/useWindowSizes";
import EmergencyNumbers from "../help/EmergencyNumbers";

/** A steaming tuk-tuk behind a warning triangle. */
function BreakdownIllustration({ width }) {
  return (
    <ArchFrame width={width}>
      <Landscape />
      <G transform="translate(116 152) scale(.66)">
        <TukTukShape />
      </G>
      <G fill={ART_COLORS.white}>
        <Circle cx="122" cy="214" r="7" />
        <Circle cx="112" cy="188" r="11" />
        <Circle cx="96" cy="150" r="18" />
        <Circle cx="120" cy="136" r="24" />
        <Circle cx="92" cy="122" r="20" />
      </G>
      <Path d="M52 288l8-14m28 14l-8-14" stroke={ART_COLORS.charcoal} strokeWidth="5" />
      <Path
        d="M70 208l36 62H34z"
        fill={ART_COLORS.white}
        stroke={ART_COLORS.roof}
        strokeWidth="9"
        strokeLinejoin="round"
      />
      <Path d="M70 232v14" stroke={ART_COLORS.charcoal} strokeWidth="6" strokeLinecap="round" />
      <Circle cx="70" cy="257" r="3.5" fill={ART_COLORS.charcoal} />
    </ArchFrame>
  );
}

/** Replaces the whole app after an error, so it uses neither the store nor a navigator. */
export default function RecoveryScreen({ hasFailedAgain, onRestart, onSignOut }) {
  const { t } = useTranslation("recovery");
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const { illustrationWidth } = useWindowSizes();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function startSignOut() {
    setIsSigningOut(true);
    onSignOut();
  }

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom, backgroundColor: colors.surface }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState
          illustration={
            <BreakdownIllustration
              width={illustrationWidth - (hasFailedAgain ? SIZES.button : 0)}
            />
          }
          title={t(hasFailedAgain ? "repeated.title" : "first.title")}
          message={t(hasFailedAgain ? "repeated.message" : "first.message")}
        />
      </ScrollView>
      <Footer>
        <EmergencyNumbers />
      </Footer>
      <Footer>
        <Button title={t("restart")} icon="refresh" isDisabled={isSigningOut} onPress={onRestart} />
        {hasFailedAgain && (
          <Button
            title={t("signOut")}
            variant="secondary"
            isLoading={isSigningOut}
            onPress={startSignOut}
          />
        )}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
