import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Touchable from "../../components/buttons/Touchable";
import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import Icon from "../../components/text/Icon";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useConfig } from "../../hooks/useConfig";
import { formatCurrency, formatPoints } from "../../utils/format";

const TOPICS = ["fare", "payment", "pin", "lostItem", "points", "connection"];

export default function CommonQuestions() {
  const { t } = useTranslation("help");
  const config = useConfig();
  const [openTopic, setOpenTopic] = useState(null);
  const answerValues = {
    ridePoints: formatPoints(config.pointsPerRide),
    amountPerPoint: formatCurrency(config.lbpPerPoint),
    referralPoints: formatPoints(config.referralPoints),
  };

  return (
    <Card style={styles.card}>
      {TOPICS.map((topic, index) => {
        const isOpen = topic === openTopic;
        return (
          <Fragment key={topic}>
            {index > 0 && <Divider />}
            <Touchable aria-expanded={isOpen} onPress={() => setOpenTopic(isOpen ? null : topic)}>
              <Row justify="space-between">
                <Text weight="medium">{t(`questions.${topic}.question`)}</Text>
                <Icon
                  name={isOpen ? "chevron-up" : "chevron-down"}
                  size={18}
                  color="textSecondary"
                />
              </Row>
            </Touchable>
            {isOpen && (
              <Text variant="secondary" style={styles.answer}>
                {t(`questions.${topic}.answer`, answerValues)}
              </Text>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, paddingVertical: SPACING.tiny },
  answer: { paddingBottom: SPACING.small },
});
