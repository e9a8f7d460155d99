import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Goes back from the calling screen once `shouldClose` holds and no other screen is above it. */
export function useAutoClose(shouldClose) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [shouldClose, isFocused, navigation]);
}
