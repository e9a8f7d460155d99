import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import { api } from "../app/api/generated/endpoints";
import Button from "../app/components/buttons/Button";
import Badge from "../app/components/status/Badge";
import { SPACING } from "../app/constants/theme";
import { useCommand } from "../app/hooks/useCommand";
import { selectIsSignedIn } from "../app/store/core/sessionSlice";
import { startSession } from "../app/store/core/sessionThunks";

const ROLES = ["rider", "driver", "store", "counter", "reviewer"];

const { useGetSignInCodeQuery, useSignInTestUserMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getSignInCode: build.query({
      query: (phone) => ({ url: "/dev/sign-in-code", params: { phone } }),
      providesTags: ["accounts"],
    }),
    signInTestUser: build.mutation({
      query: ({ role }) => ({ url: "/dev/test-login", method: "POST", body: { role } }),
    }),
  }),
});

function selectCodeRecipient(state) {
  const mutations = Object.values(state[api.reducerPath].mutations);
  return mutations.findLast(({ endpointName, data }) => endpointName === "requestCode" && data)
    ?.data.phone;
}

function SignedOutPanel() {
  const dispatch = useDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: sentCode } = useGetSignInCodeQuery(useSelector(selectCodeRecipient) ?? skipToken);
  const signIn = useCommand(useSignInTestUserMutation(), {
    onSuccess: (session) => dispatch(startSession(session)),
  });

  return (
    <SafeAreaView testID="test-login-panel" edges={["bottom"]} style={styles.panel}>
      {isExpanded &&
        ROLES.map((role) => (
          <Button
            key={role}
            title={`Test ${role}`}
            variant="secondary"
            isCompact
            onPress={() => signIn.send({ role })}
          />
        ))}
      <Button
        title="Test login"
        icon="flask"
        variant="secondary"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {sentCode && <Badge title={`Code ${sentCode.code}`} tone="info" />}
    </SafeAreaView>
  );
}

/** Offers one test account for each role, and shows the code that the fake sender received. */
export default function TestLoginPanel() {
  return useSelector(selectIsSignedIn) ? null : <SignedOutPanel />;
}

const styles = StyleSheet.create({
  // The panel takes its own space below the navigator, so it covers none of a screen's controls.
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.tiny,
    padding: SPACING.tiny,
    backgroundColor: "slategray",
  },
});
