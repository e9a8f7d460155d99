import { StyleSheet } from "react-native";
import Row from "../layout/Row";
import ProgressBar from "./ProgressBar";

/** A decorative bar of `stepCount` segments, filled up to the 1-based `currentStep`. */
export default function StepProgress({ stepCount, currentStep }) {
  return (
    <Row gap="tiny">
      {Array.from({ length: stepCount }, (_, index) => (
        <ProgressBar key={index} fraction={currentStep - index} style={styles.segment} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
});
