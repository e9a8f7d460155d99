import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../../components/buttons/Button";
import Footer from "../../components/layout/Footer";
import EmptyState from "../../components/status/EmptyState";
import { COLORS, SIZES, SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useWindowSizes } from "../../hooks/useWindowSizes";
import EmergencyNumbers from "../help/EmergencyNumbers";
import BreakdownIllustration from "./BreakdownIllustration";

/** Replaces the whole app after an error, so it uses neither the store nor a navigator. */
export default function RecoveryScreen({ hasFailedAgain, onRestart, onSignOut }) {
  const { t } = useTranslation("recovery");
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const { illustrationWidth } = useWindowSizes();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function startSignOut() {
    setIsSigningOut(true);
    onSignOut();
  }

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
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
  screen: { flex: 1, backgroundColor: COLORS.surface },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
