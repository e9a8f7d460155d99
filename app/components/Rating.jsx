import { useTranslation } from "react-i18next";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** A driver's average rating, or "New" when `rating` is null. */
export default function Rating({ rating, variant = "secondary" }) {
  const { t } = useTranslation();
  if (!rating) return <Text variant={variant}>{t("newDriver")}</Text>;
  return (
    <Row gap="tiny">
      <Icon name="star" size={14} color="warning" />
      <Text variant={variant}>{rating.toFixed(1)}</Text>
    </Row>
  );
}
