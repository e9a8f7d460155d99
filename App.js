import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import DialogProvider from "./app/components/DialogProvider";
import ToastHost from "./app/components/ToastHost";
import { FONT_FILES } from "./app/constants/fonts";
import { ServicesContext } from "./app/hooks/useServices";
import { i18n } from "./app/locales/i18n";
import RootNavigator from "./app/navigation/RootNavigator";
import { createRuntime } from "./app/store/runtime";

SplashScreen.preventAutoHideAsync();

/** `services` comes from createPhoneServices. `children` are drawn above the screens. */
export default function App({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));
  const [hasStarted, setHasStarted] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = hasStarted && (areFontsLoaded || Boolean(fontError));
  const { DirectionRoot, applyDirection } = services.layoutDirection;

  useEffect(() => {
    runtime
      .start()
      // React Native starts left to right on an Arabic Android phone, until it is told otherwise.
      .then(() => applyDirection(i18n.dir()))
      .then(() => setHasStarted(true));
    return runtime.stop;
  }, [runtime, applyDirection]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <DirectionRoot>
                <StatusBar style="dark" />
                <DialogProvider>
                  <RootNavigator />
                  {children}
                </DialogProvider>
                <ToastHost />
              </DirectionRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
