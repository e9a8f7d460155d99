import { useGetConfigQuery, useGetProfileQuery } from "../../api/generated/endpoints";
import QueryContent from "../../components/QueryContent";
import Screen from "../../components/Screen";

/** Shown after sign-in until the user and the server's settings are on the phone. */
export default function ProfileLoadingScreen() {
  const profileQuery = useGetProfileQuery();
  const configQuery = useGetConfigQuery();
  return (
    <Screen header={{ navigationButton: "none" }}>
      <QueryContent query={configQuery.isSuccess ? profileQuery : configQuery}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
