import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { COLORS } from "../constants/theme";
import { OpenSosContext } from "../hooks/useOpenSos";
import CodeEntryScreen from "../screens/auth/CodeEntryScreen";
import IntroScreen from "../screens/auth/IntroScreen";
import ProfileLoadingScreen from "../screens/auth/ProfileLoadingScreen";
import RegistrationScreen from "../screens/auth/RegistrationScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import SosSheet from "../screens/help/SosSheet";
import { selectConfig } from "../store/core/configSlice";
import { selectHasSeenOnboarding } from "../store/core/preferencesSlice";
import { selectIsSignedIn, selectUser } from "../store/core/sessionSlice";
import MenuNavigator from "./MenuNavigator";
import { PUBLIC_ROUTES, STACK_ROUTES } from "./routes";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.brand, background: COLORS.surface },
};

const ROUTES_BY_STAGE = {
  onboarding: [{ name: "Intro", component: IntroScreen }],
  signedOut: [
    { name: "SignIn", component: SignInScreen },
    { name: "CodeEntry", component: CodeEntryScreen },
  ],
  loading: [{ name: "ProfileLoading", component: ProfileLoadingScreen }],
  unregistered: [{ name: "Registration", component: RegistrationScreen }],
  registered: [{ name: "Menu", component: MenuNavigator }, ...STACK_ROUTES],
};

function selectStage(state) {
  if (!selectIsSignedIn(state)) return selectHasSeenOnboarding(state) ? "signedOut" : "onboarding";
  if (!selectUser(state) || !selectConfig(state)) return "loading";
  return selectUser(state).name ? "registered" : "unregistered";
}

export default function RootNavigator() {
  const { i18n } = useTranslation();
  const stage = useSelector(selectStage);
  const [isSosOpen, setIsSosOpen] = useState(false);
  const openSos = useCallback(() => setIsSosOpen(true), []);

  return (
    <NavigationContainer direction={i18n.dir()} theme={NAVIGATION_THEME}>
      <OpenSosContext value={openSos}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {[...ROUTES_BY_STAGE[stage], ...PUBLIC_ROUTES].map((route) => (
              <Stack.Screen key={route.name} navigationKey={stage} {...route} />
            ))}
          </Stack.Navigator>
          {isSosOpen && <SosSheet onClose={() => setIsSosOpen(false)} />}
        </BottomSheetModalProvider>
      </OpenSosContext>
    </NavigationContainer>
  );
}
