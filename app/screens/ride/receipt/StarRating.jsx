import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { INPUT_RULES } from "../../../api/generated/inputRules";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { playSelectionHaptic } from "../../../services/haptics";
import RatingReasons, { isLowRating } from "./RatingReasons";

const RATINGS = Array.from(
  { length: INPUT_RULES.rateRide.rating.maximum },
  (_, index) => index + 1,
);

function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? "star" : "star-outline"}
      color={isFilled ? "warning" : "muted"}
      size={size}
    />
  );
}

/** Lets the rider choose a `value`, or shows the `sentRating`, which can no longer change. */
export default function StarRating({ sentRating, value, reasons, onChange, onReasonsChange }) {
  const { t } = useTranslation("ride");

  function selectRating(rating) {
    playSelectionHaptic();
    onChange(rating);
  }

  if (sentRating) {
    return (
      <Row justify="space-between">
        <Text variant="label">{t("rating.sent")}</Text>
        <Row accessible role="img" aria-label={t("rating.stars", { count: sentRating })} gap="tiny">
          {RATINGS.map((rating) => (
            <Star key={rating} isFilled={rating <= sentRating} size={22} />
          ))}
        </Row>
      </Row>
    );
  }

  return (
    <Column align="center">
      <Text variant="label">{t("rating.question")}</Text>
      <Row role="radiogroup" aria-label={t("rating.question")} gap="tiny">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            label={t("rating.stars", { count: rating })}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            <Star isFilled={rating <= value} size={38} />
          </Touchable>
        ))}
      </Row>
      {isLowRating(value) && (
        <RatingReasons rating={value} reasons={reasons} onChange={onReasonsChange} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: "center" },
});
