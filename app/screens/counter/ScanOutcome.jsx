import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import GiftPicture from "../../components/art/GiftPicture";
import Button from "../../components/buttons/Button";
import Column from "../../components/layout/Column";
import ListRow from "../../components/lists/ListRow";
import RowList from "../../components/lists/RowList";
import Avatar from "../../components/people/Avatar";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { RADII, SPACING, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatPoints, getLocalizedText } from "../../utils/format";
import CounterLayout from "./CounterLayout";
import { describeOutcome } from "./describeOutcome";

/**
 * A full-height panel in the colours of `tone`, a key of TONES. Screen readers announce `title`.
 */
function OutcomePanel({ icon, tone, title, message }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column
      gap="gap"
      align="center"
      style={[styles.panel, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.disc, { backgroundColor: colors[foreground] }]}>
        <Icon name={icon} size={40} color="textInverse" />
      </View>
      <Column gap="tiny">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
      </Column>
    </Column>
  );
}

function HandoverDetails({ handover: { reservation, member } }) {
  const { t } = useTranslation("counter");
  return (
    <RowList>
      <ListRow
        leading={<GiftPicture gift={reservation.gift} />}
        title={getLocalizedText(reservation.gift.name)}
        subtitle={formatPoints(reservation.costPoints)}
      />
      <ListRow leading={<Avatar name={member.name} />} title={member.name} subtitle={t("member")} />
    </RowList>
  );
}

export default function ScanOutcome({ scan: { outcome, isPending, sendToken, clearOutcome } }) {
  const { t } = useTranslation("counter");
  const isUnconfirmed = outcome.code === "unconfirmed";

  const footer = (
    <Column gap="small">
      {isUnconfirmed && (
        <Button
          title={t("checkAgain")}
          isLoading={isPending}
          onPress={() => sendToken(outcome.qrToken)}
        />
      )}
      <Button
        title={t("nextCode")}
        variant={isUnconfirmed ? "secondary" : "primary"}
        isDisabled={isPending}
        onPress={clearOutcome}
      />
    </Column>
  );

  return (
    <CounterLayout footer={footer}>
      <OutcomePanel {...describeOutcome(outcome)} />
      {outcome.handover && <HandoverDetails handover={outcome.handover} />}
    </CounterLayout>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.medium,
    borderRadius: RADII.banner,
  },
  disc: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
