import { StyleSheet } from "react-native";
import { useIsRtl } from "../../hooks/useIsRtl";
import Row from "./Row";

/** A Row that Arabic does not mirror, for PINs, codes, plates and phone numbers. */
export default function LeftToRightRow({ style, ...rowProps }) {
  return <Row style={[useIsRtl() && styles.reversed, style]} {...rowProps} />;
}

const styles = StyleSheet.create({
  reversed: { flexDirection: "row-reverse" },
});
