import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import GiftPicture from "../../components/art/GiftPicture";
import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import ListRow from "../../components/lists/ListRow";
import Avatar from "../../components/people/Avatar";
import { formatPoints, getLocalizedText } from "../../utils/format";

export default function HandoverCard({ handover: { reservation, member } }) {
  const { t } = useTranslation("counter");
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<GiftPicture gift={reservation.gift} />}
        title={getLocalizedText(reservation.gift.name)}
        subtitle={formatPoints(reservation.costPoints)}
      />
      <Divider />
      <ListRow leading={<Avatar name={member.name} />} title={member.name} subtitle={t("member")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch" },
});
