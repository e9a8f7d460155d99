import { StyleSheet } from "react-native";
import { useGetConfigQuery, useGetProfileQuery } from "../../api/generated/endpoints";
import Column from "../../components/Column";
import QueryContent from "../../components/QueryContent";
import Screen from "../../components/Screen";
import Spinner from "../../components/Spinner";
import TukTukSide from "../../components/art/TukTukSide";

/** Shown after sign-in until the user and the server's settings are on the phone. */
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
