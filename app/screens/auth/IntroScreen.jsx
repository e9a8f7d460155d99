import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useDispatch } from "react-redux";
import { RideIllustration, SafetyIllustration } from "../../components/art/accountIllustrations";
import { GiftIllustration } from "../../components/art/rewardIllustrations";
import Button from "../../components/buttons/Button";
import LanguageSwitch from "../../components/buttons/LanguageSwitch";
import Column from "../../components/layout/Column";
import Row from "../../components/layout/Row";
import Screen from "../../components/screen/Screen";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { useIsRtl } from "../../hooks/useIsRtl";
import { useTheme } from "../../hooks/useTheme";
import { useWindowSizes } from "../../hooks/useWindowSizes";
import { onboardingFinished } from "../../store/core/preferencesSlice";

const PAGES = [
  { name: "rides", Illustration: RideIllustration },
  { name: "safety", Illustration: SafetyIllustration },
  { name: "rewards", Illustration: GiftIllustration },
];
const MIN_SWIPE_DISTANCE = 30;

export default function IntroScreen() {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isRtl = useIsRtl();
  const [pageIndex, setPageIndex] = useState(0);
  const { heroIllustrationWidth } = useWindowSizes();
  const { name, Illustration } = PAGES[pageIndex];
  const isLastPage = pageIndex === PAGES.length - 1;

  const finishOnboarding = () => dispatch(onboardingFinished());
  const showNextPage = () => (isLastPage ? finishOnboarding() : setPageIndex(pageIndex + 1));
  const showPreviousPage = () => setPageIndex(Math.max(0, pageIndex - 1));
  useHardwareBack(showPreviousPage, pageIndex > 0);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      if (isForward) showNextPage();
      else showPreviousPage();
    });

  return (
    <Screen
      header={{
        navigationButton: "none",
        content: <LanguageSwitch />,
        actions: (
          <Button
            title={t("onboarding.skip")}
            variant="link"
            isCompact
            onPress={finishOnboarding}
            style={styles.skipButton}
          />
        ),
      }}
      footer={
        <Column gap="gutter">
          <Row gap="small" justify="center">
            {PAGES.map((page) => (
              <View
                key={page.name}
                style={[
                  styles.dot,
                  page.name === name && styles.activeDot,
                  { backgroundColor: page.name === name ? colors.brand : colors.border },
                ]}
              />
            ))}
          </Row>
          <Button
            title={t(isLastPage ? "onboarding.start" : "onboarding.next")}
            onPress={showNextPage}
          />
        </Column>
      }
    >
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.swipeArea}>
          <Animated.View key={name} entering={FadeIn} style={styles.page}>
            <Illustration width={heroIllustrationWidth} />
            <Column gap="small">
              <Text role="heading" variant="title" isCentered>
                {t(`onboarding.${name}.title`)}
              </Text>
              <Text color="textSecondary" isCentered>
                {t(`onboarding.${name}.message`)}
              </Text>
            </Column>
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipButton: { paddingHorizontal: SPACING.tiny },
  swipeArea: { flexGrow: 1, justifyContent: "center" },
  page: { alignItems: "center", gap: SPACING.large },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  activeDot: { width: 26 },
});
