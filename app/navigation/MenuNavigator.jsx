import { createDrawerNavigator } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import { COLORS } from "../constants/theme";
import { useWindowSizes } from "../hooks/useWindowSizes";
import { selectHasRole, selectHomeRouteName } from "../store/core/sessionSlice";
import MenuContent from "./MenuContent";
import NotificationObserver from "./NotificationObserver";
import SessionObserver from "./SessionObserver";
import { DRAWER_ROUTES, OBSERVERS } from "./routes";

const Drawer = createDrawerNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  drawerType: "front",
  overlayColor: COLORS.backdrop,
  // An edge swipe would compete with panning the map. The open drawer still closes by swipe.
  swipeEdgeWidth: 0,
};

function selectAllowedRoutes(state) {
  return DRAWER_ROUTES.filter(({ role }) => !role || selectHasRole(state, role));
}

/** Prefers the user's last choice, then the home of a work role, then the rider's. */
function findHomeRoute(routes, selectedName) {
  const homeRoutes = routes.filter(({ isHome }) => isHome);
  return (
    homeRoutes.find(({ name }) => name === selectedName) ??
    homeRoutes.find(({ role }) => role) ??
    homeRoutes[0]
  );
}

export default function MenuNavigator() {
  const { t } = useTranslation();
  const { drawerWidth } = useWindowSizes();
  const routes = useSelector(selectAllowedRoutes, shallowEqual);
  const homeRoute = findHomeRoute(routes, useSelector(selectHomeRouteName));

  return (
    <>
      <Drawer.Navigator
        initialRouteName={homeRoute.name}
        backBehavior="initialRoute"
        screenOptions={{
          ...SCREEN_OPTIONS,
          drawerStyle: { width: drawerWidth, backgroundColor: COLORS.transparent },
          overlayAccessibilityLabel: t("actions.close"),
        }}
        drawerContent={({ state, navigation }) => (
          <MenuContent
            routes={routes}
            activeRouteName={state.routes[state.index].name}
            navigation={navigation}
          />
        )}
      >
        {routes.map(({ name, component }) => (
          <Drawer.Screen key={name} name={name} component={component} />
        ))}
      </Drawer.Navigator>
      {[SessionObserver, ...OBSERVERS, NotificationObserver].map((Observer, index) => (
        <Observer key={index} />
      ))}
    </>
  );
}
