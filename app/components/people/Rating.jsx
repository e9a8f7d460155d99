import { useTranslation } from "react-i18next";
import Row from "../layout/Row";
import Icon from "../text/Icon";
import Text from "../text/Text";

/** A driver's average rating, or "New" when `rating` is null. */
export default function Rating({ rating }) {
  const { t } = useTranslation();
  const value = rating?.toFixed(1);
  return (
    <Row
      accessible
      role="img"
      aria-label={rating ? t("rating.label", { value }) : t("rating.unratedLabel")}
      gap="tiny"
    >
      {Boolean(rating) && <Icon name="star" size={14} color="warning" />}
      <Text variant="secondary" color="text">
        {value ?? t("newDriver")}
      </Text>
    </Row>
  );
}
