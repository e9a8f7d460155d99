import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme";
import Column from "./Column";
import Text from "./Text";

/** An illustration, what is the case, and what to do next. `children` are its buttons. */
export default function EmptyState({ illustration, title, message, children }) {
  return (
    <Column gap="medium" align="center" style={styles.container}>
      {illustration}
      <Column gap="tiny">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.small },
});
