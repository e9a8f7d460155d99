import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RatingReason } from "../../../api/generated/enums";
import Chip from "../../../components/buttons/Chip";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";

const MAX_LOW_RATING = 3;

export function isLowRating(rating) {
  return rating > 0 && rating <= MAX_LOW_RATING;
}

export default function RatingReasons({ rating, reasons, onChange }) {
  const { t } = useTranslation("help");

  function toggleReason(reason) {
    onChange(
      reasons.includes(reason) ? reasons.filter((item) => item !== reason) : [...reasons, reason],
    );
  }

  return (
    <Column gap="small" style={styles.section}>
      <Text variant="secondary" isCentered>
        {t("ratingReasons.question")}
      </Text>
      <Row gap="small" justify="center" canWrap>
        {Object.values(RatingReason).map((reason) => (
          <Chip
            key={reason}
            role="checkbox"
            aria-checked={reasons.includes(reason)}
            title={t(`ratingReasons.options.${reason}`)}
            icon={reasons.includes(reason) ? "checkmark" : "add"}
            tone={reasons.includes(reason) ? "brand" : "surface"}
            onPress={() => toggleReason(reason)}
          />
        ))}
      </Row>
      {rating === 1 && (
        <Text variant="secondary" isCentered>
          {t("ratingReasons.blockNotice")}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { alignSelf: "stretch", paddingVertical: SPACING.small },
});
