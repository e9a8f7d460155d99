import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import TukTukSide from "../../../components/art/TukTukSide";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Text from "../../../components/text/Text";
import { useServerNow } from "../../../hooks/useServerNow";
import { selectUser } from "../../../store/core/sessionSlice";
import { getHourOfDay } from "../../../utils/dates";
import { getFirstName } from "../../../utils/text";

function getDayPeriod(timeMs) {
  const hour = getHourOfDay(timeMs);
  if (hour < 4 || hour >= 17) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

export default function Greeting({ headline }) {
  const { t } = useTranslation("booking");
  const { name } = useSelector(selectUser);
  const dayPeriod = getDayPeriod(useServerNow());
  return (
    <Row gap="small">
      <Column isFlexible>
        <Text variant="secondary" numberOfLines={1}>
          {t(`home.greetings.${dayPeriod}`, { name: getFirstName(name) })}
        </Text>
        <Text role="heading" variant="heading">
          {headline}
        </Text>
      </Column>
      <TukTukSide width={78} />
    </Row>
  );
}
