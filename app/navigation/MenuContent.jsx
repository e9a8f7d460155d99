import { useDrawerStatus } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import LanguageSwitch from "../components/buttons/LanguageSwitch";
import Column from "../components/layout/Column";
import Row from "../components/layout/Row";
import Avatar from "../components/people/Avatar";
import SosButton from "../components/screen/SosButton";
import Text from "../components/text/Text";
import { COLORS, RADII, SPACING } from "../constants/theme";
import { useBottomPadding } from "../hooks/useBottomPadding";
import ApplicationCard from "../screens/application/ApplicationCard";
import { homeRouteSelected, selectUser } from "../store/core/sessionSlice";
import { formatPhone } from "../utils/phone";
import MenuItem from "./MenuItem";

export default function MenuContent({ routes, activeRouteName, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isClosed = useDrawerStatus() === "closed";
  const paddingTop = useSafeAreaInsets().top + SPACING.gutter;
  const paddingBottom = useBottomPadding();

  function openRoute({ name, isHome }) {
    if (isHome) dispatch(homeRouteSelected(name));
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  return (
    <ScrollView
      aria-hidden={isClosed}
      style={styles.menu}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      <Row>
        <View style={styles.avatarRing}>
          <Avatar name={user.name} size={50} />
        </View>
        <Column isFlexible align="flex-start">
          <Text variant="label" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="secondary" isLeftToRight>
            {formatPhone(user.phone)}
          </Text>
        </Column>
      </Row>
      <Column role="navigation" gap="tiny" style={styles.items}>
        {routes.map((route) => (
          <MenuItem
            key={route.name}
            title={t(route.titleKey)}
            icon={route.icon}
            isActive={route.name === activeRouteName}
            onPress={() => openRoute(route)}
          />
        ))}
      </Column>
      {!user.roles.includes("driver") && (
        <ApplicationCard onPress={() => openRoute({ name: "Application" })} />
      )}
      <Row gap="tiny" justify="space-between">
        <LanguageSwitch />
        <SosButton />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: {
    borderTopEndRadius: RADII.sheet,
    borderBottomEndRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  content: { flexGrow: 1, gap: SPACING.medium, paddingHorizontal: SPACING.gutter },
  avatarRing: { padding: 2, borderWidth: 2, borderColor: COLORS.brand, borderRadius: RADII.pill },
  items: { flexGrow: 1 },
});
