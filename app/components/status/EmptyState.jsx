import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import Column from "../layout/Column";
import Headline from "../text/Headline";

/** A Headline centred in the remaining space. `children` are its buttons. */
export default function EmptyState({ illustration, title, message, children }) {
  return (
    <Column gap="medium" align="center" style={styles.container}>
      <Headline
        illustration={illustration}
        title={title}
        message={message}
        variant="heading"
        gap="medium"
      />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.small },
});
