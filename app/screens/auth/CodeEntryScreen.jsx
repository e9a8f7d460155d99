import { useState } from "react";
import { useDispatch } from "react-redux";
import { useVerifyCodeMutation } from "../../api/generated/endpoints";
import { startSession } from "../../store/core/sessionThunks";
import CodeForm from "./CodeForm";
import { SuspendedView } from "./SuspendedScreen";

export default function CodeEntryScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const mutation = useVerifyCodeMutation();
  const [error, setError] = useState(null);

  if (error?.code === "account_suspended") {
    return <SuspendedView supportPhone={error.details.supportPhone} onClose={navigation.goBack} />;
  }
  return (
    <CodeForm
      codeRequest={route.params}
      mutation={mutation}
      onSuccess={(session) => dispatch(startSession(session))}
      onError={setError}
    />
  );
}
