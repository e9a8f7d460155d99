import { useIsFocused } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import Artwork from "../../components/art/Artwork";
import { ScanIllustration } from "../../components/art/storeIllustrations";
import Button from "../../components/buttons/Button";
import Row from "../../components/layout/Row";
import EmptyState from "../../components/status/EmptyState";
import Spinner from "../../components/status/Spinner";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SPACING } from "../../constants/theme";
import { useLiveRegion } from "../../hooks/useLiveRegion";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../hooks/useTheme";
import CounterLayout from "./CounterLayout";

/** Runs the camera while the screen is focused, and calls `onScan` for its first code only. */
function Viewfinder({ isChecking, onScan, onError }) {
  const { t } = useTranslation("counter");
  const { colors } = useTheme();
  const { ScannerView } = useServices().scanner;
  const isFocused = useIsFocused();
  const hasScannedRef = useRef(false);
  const liveRegionProps = useLiveRegion(isChecking && t("camera.checking"));

  function handleScan(text) {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    onScan(text);
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.black }]}>
      {isFocused && (
        <ScannerView onScan={handleScan} onError={onError} style={StyleSheet.absoluteFill} />
      )}
      <Artwork viewWidth={100} viewHeight={100} width={220}>
        <Path
          d="M2 24V12Q2 2 12 2h12M76 2h12q10 0 10 10v12M98 76v12q0 10-10 10H76M24 98H12Q2 98 2 88V76"
          fill="none"
          stroke={isChecking ? colors.brand : colors.white}
          strokeWidth="2.5"
          strokeLinecap="round"
        />
      </Artwork>
      <Row
        role="status"
        {...liveRegionProps}
        gap="small"
        style={[styles.hint, { backgroundColor: colors.black }]}
      >
        {isChecking ? <Spinner color="white" /> : <Icon name="qr-code" size={16} color="white" />}
        <Text variant="secondary" weight="medium" color="white">
          {t(isChecking ? "camera.checking" : "camera.hint")}
        </Text>
      </Row>
    </View>
  );
}

/**
 * Explains the camera permission while it is `undetermined`, and shows Viewfinder once `granted`.
 */
export default function CameraEntry({ heading, scan, camera }) {
  const { t } = useTranslation("counter");
  const needsPermission = camera.status === "undetermined";

  return (
    <CounterLayout
      footer={
        needsPermission && (
          <Button title={t("common:actions.continue")} onPress={camera.requestPermission} />
        )
      }
    >
      {heading}
      {needsPermission && (
        <EmptyState
          illustration={<ScanIllustration />}
          title={t("camera.reasonTitle")}
          message={t("camera.reasonMessage")}
        />
      )}
      {camera.status === "granted" && (
        <Viewfinder
          isChecking={scan.isPending}
          onScan={scan.sendToken}
          onError={camera.reportFailure}
        />
      )}
    </CounterLayout>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.gutter,
    padding: SPACING.gutter,
    borderRadius: RADII.banner,
    overflow: "hidden",
  },
  hint: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.banner,
  },
});
