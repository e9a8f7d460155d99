import { StyleSheet } from "react-native";
import { useGetConfigQuery, useGetProfileQuery } from "../../api/generated/endpoints";
import TukTukSide from "../../components/art/TukTukSide";
import Column from "../../components/layout/Column";
import Screen from "../../components/screen/Screen";
import QueryContent from "../../components/status/QueryContent";
import Spinner from "../../components/status/Spinner";

/** Shown after sign-in until `getProfile` and `getConfig` have both succeeded. */
export default function ProfileLoadingScreen() {
  const profileQuery = useGetProfileQuery();
  const configQuery = useGetConfigQuery();
  const progress = (
    <Column isFlexible gap="large" align="center" style={styles.progress}>
      <TukTukSide width={180} />
      <Spinner />
    </Column>
  );
  return (
    <Screen header={{ navigationButton: "none" }}>
      <QueryContent query={configQuery.isSuccess ? profileQuery : configQuery} skeleton={progress}>
        {() => progress}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: "center" },
});
