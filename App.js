import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { reportError } from "./app/api/errorReports";
import ToastProvider from "./app/components/overlays/ToastProvider";
import ThemeProvider from "./app/components/screen/ThemeProvider";
import { FONT_FILES } from "./app/constants/fonts";
import { ServicesContext } from "./app/hooks/useServices";
import RootNavigator from "./app/navigation/RootNavigator";
import RecoveryScreen from "./app/screens/recovery/RecoveryScreen";
import { useRuntime } from "./app/store/useRuntime";

SplashScreen.preventAutoHideAsync();

/** `services` comes from createPhoneServices. `children` are drawn above the screens. */
export default function App({ services, children }) {
  const { store, status, hasRestarted, restartRuntime, restartSignedOut } = useRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = status !== "starting" && (areFontsLoaded || Boolean(fontError));
  const { DirectionRoot } = services.layoutDirection;

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  const recoveryScreen = (
    <RecoveryScreen
      hasFailedAgain={hasRestarted}
      onRestart={restartRuntime}
      onSignOut={restartSignedOut}
    />
  );
  const screens = (
    <ErrorBoundary
      fallback={recoveryScreen}
      onError={(error) => reportError(services.apiUrl, error)}
    >
      <RootNavigator />
      {children}
    </ErrorBoundary>
  );

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {/* Preloading can flash the keyboard at launch on iOS. */}
          <KeyboardProvider preload={false}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <DirectionRoot>
                  <ToastProvider>{status === "failed" ? recoveryScreen : screens}</ToastProvider>
                </DirectionRoot>
              </ThemeProvider>
            </StoreProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
