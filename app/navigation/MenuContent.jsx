import { useDrawerStatus } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import { ApplicationState, Role } from "../api/generated/enums";
import TukTukSide from "../components/art/TukTukSide";
import LanguageSwitch from "../components/buttons/LanguageSwitch";
import Touchable from "../components/buttons/Touchable";
import ArtworkCard from "../components/layout/ArtworkCard";
import Column from "../components/layout/Column";
import Divider from "../components/layout/Divider";
import Row from "../components/layout/Row";
import Avatar from "../components/people/Avatar";
import Rating from "../components/people/Rating";
import SosButton from "../components/screen/SosButton";
import Icon from "../components/text/Icon";
import Text from "../components/text/Text";
import { RADII, SPACING } from "../constants/theme";
import { useBottomPadding } from "../hooks/useBottomPadding";
import { useTheme } from "../hooks/useTheme";
import { selectApplication } from "../store/application/applicationSlice";
import { homeRouteSelected, selectUser } from "../store/core/sessionSlice";
import { selectDriverProfile } from "../store/driver/driverSlice";
import { formatPhone } from "../utils/phone";

// The routes that the app can open on, with the role that each needs, in order of preference.
const HOME_ROUTE_ROLES = {
  DriverHome: Role.DRIVER,
  Orders: Role.STORE,
  Scanner: Role.COUNTER,
  Home: Role.RIDER,
};

/** Returns `lastRouteName` if `roles` still allow it, or else the first home route that they allow. */
export function findHomeRouteName(roles, lastRouteName) {
  const names = Object.keys(HOME_ROUTE_ROLES).filter((name) =>
    roles.includes(HOME_ROUTE_ROLES[name]),
  );
  return names.includes(lastRouteName) ? lastRouteName : names[0];
}

/** The drawer's link to the application, with its state. */
function ApplicationCard({ onPress }) {
  const { t } = useTranslation("application");
  const state = useSelector(selectApplication)?.state;
  return (
    <ArtworkCard artwork={<TukTukSide width={84} />} onPress={onPress}>
      <Text variant="label">{t("common:drawer.driveWithUs")}</Text>
      {state && state !== ApplicationState.APPROVED && (
        <Text variant="secondary">{t(`states.${state}`)}</Text>
      )}
    </ArtworkCard>
  );
}

function MenuItem({ title, icon, badge, isActive, onPress }) {
  const { colors } = useTheme();
  const color = isActive ? "brandText" : "text";
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.item, isActive && { backgroundColor: colors.brandFill }]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
      <Text variant="label" color={color}>
        {title}
      </Text>
      {badge}
    </Touchable>
  );
}

export default function MenuContent({ state, descriptors, navigation }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const driverProfile = useSelector(selectDriverProfile);
  const isClosed = useDrawerStatus() === "closed";
  const paddingTop = useSafeAreaInsets().top + SPACING.gutter;
  const paddingBottom = useBottomPadding();

  function openRoute(name) {
    if (name in HOME_ROUTE_ROLES) dispatch(homeRouteSelected(name));
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  return (
    <ScrollView
      aria-hidden={isClosed}
      style={[styles.menu, { backgroundColor: colors.surface }]}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      <Row>
        <Avatar name={user.name} size={56} />
        <Column isFlexible align="flex-start">
          <Text variant="subheading" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="secondary" isLeftToRight>
            {formatPhone(user.phone)}
          </Text>
          {Boolean(driverProfile?.rating) && <Rating rating={driverProfile.rating} />}
        </Column>
      </Row>
      <Divider />
      <Column role="navigation" gap="tiny" style={styles.items}>
        {state.routes.map(({ key, name }, index) => (
          <MenuItem
            key={key}
            title={descriptors[key].options.title}
            icon={descriptors[key].options.icon}
            badge={descriptors[key].options.badge}
            isActive={index === state.index}
            onPress={() => openRoute(name)}
          />
        ))}
      </Column>
      {!user.roles.includes(Role.DRIVER) && (
        <ApplicationCard onPress={() => openRoute("Application")} />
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
  },
  content: { flexGrow: 1, gap: SPACING.medium, paddingHorizontal: SPACING.gutter },
  items: { flexGrow: 1 },
  item: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.pill,
  },
});
