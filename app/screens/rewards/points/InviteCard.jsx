import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/buttons/Button";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { RADII, SPACING } from "../../../constants/theme";
import { useConfig } from "../../../hooks/useConfig";
import { useTheme } from "../../../hooks/useTheme";
import { formatPoints } from "../../../utils/format";
import { useShareInvite } from "../useShareInvite";

export default function InviteCard({ inviteCode }) {
  const { t } = useTranslation("rewards");
  const { colors } = useTheme();
  const { referralPoints } = useConfig();
  const shareInvite = useShareInvite();

  return (
    <Row gap="small" style={[styles.card, { borderColor: colors.brand }]}>
      <Column isFlexible align="flex-start">
        <Text variant="caption">{t("invite.title", { points: formatPoints(referralPoints) })}</Text>
        <Text variant="figure" isLeftToRight selectable style={styles.code}>
          {inviteCode}
        </Text>
      </Column>
      <Button
        title={t("invite.share")}
        icon="share-social"
        variant="dark"
        isCompact
        onPress={shareInvite}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.gap,
    paddingStart: SPACING.medium,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.card,
  },
  code: { letterSpacing: 3 },
});
