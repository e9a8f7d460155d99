import { NavigationContainerRefContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import ListRow from "../../components/lists/ListRow";
import Icon from "../../components/text/Icon";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { selectOffer } from "../../store/driver/offersSlice";
import { selectCurrentJob } from "../../store/driver/selectors";

/** Returns the drawer's current screen, even under a stack screen, once the drawer has mounted. */
function useDrawerRouteName(rootNavigation) {
  const subscribe = useCallback(
    (onChange) => rootNavigation.addListener("state", onChange),
    [rootNavigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const drawerState = rootNavigation.getRootState()?.routes[0].state;
    return drawerState?.routes[drawerState.index].name;
  });
}

/** Links to the pending offer or the current job from every drawer screen except DriverHome. */
export default function ActiveJobBar() {
  const { t } = useTranslation("driver");
  const { colors } = useTheme();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const drawerRouteName = useDrawerRouteName(rootNavigation);
  const { bottom } = useSafeAreaInsets();
  const offer = useSelector(selectOffer);
  const job = useSelector(selectCurrentJob);
  if (!(offer ?? job) || !drawerRouteName || drawerRouteName === "DriverHome") return null;

  return (
    <ListRow
      leading={<Icon name="speedometer" color="brandText" />}
      title={t(offer ? `offer.title.${offer.type}` : `job.resume.${job.type}`)}
      titleColor="brandText"
      trailing={<Icon name="chevron-up" color="brandText" />}
      onPress={() => rootNavigation.navigate("DriverJob")}
      // The screen above already pads by the `bottom` inset, so overlap that padding.
      style={[
        styles.bar,
        { backgroundColor: colors.brandFill },
        { marginTop: -bottom, paddingBottom: bottom + SPACING.gap },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
  },
});
