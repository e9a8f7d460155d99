import { useTranslation } from "react-i18next";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import StarRating from "../receipt/StarRating";
import { useRideRating } from "../receipt/useRideRating";

export default function RatingCard({ ride }) {
  const { t } = useTranslation("ride");
  const { starProps, canSend, isSending, sendRating } = useRideRating(ride);
  return (
    <Card>
      <StarRating {...starProps} />
      {canSend && (
        <Button
          title={t("rating.send")}
          variant="dark"
          isCompact
          isLoading={isSending}
          onPress={sendRating}
        />
      )}
    </Card>
  );
}
