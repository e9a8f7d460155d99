import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Touchable from "../../../components/buttons/Touchable";
import Text from "../../../components/text/Text";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../hooks/useTheme";
import { formatDate, getWeekdayIndex } from "../../../utils/dates";
import { formatCurrency } from "../../../utils/format";
import { joinDetails } from "../../../utils/text";

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 4;

/** One bar for each of `days`, scaled to the highest `cashLbp`. A tap selects the bar's date. */
export default function WeekChart({ days, selectedDate, today, onSelect }) {
  const { t } = useTranslation("driver");
  const { colors } = useTheme();
  const maxCashLbp = Math.max(1, ...days.map(({ cashLbp }) => cashLbp));

  return (
    <View role="tablist" style={styles.chart}>
      {days.map(({ date, cashLbp }) => {
        const isSelected = date === selectedDate;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * cashLbp) / maxCashLbp);
        const backgroundColor = isSelected ? colors.brand : colors.brandFillStrong;
        return (
          <Touchable
            key={date}
            role="tab"
            label={joinDetails(formatDate(date), formatCurrency(cashLbp))}
            aria-selected={isSelected}
            isDisabled={date > today}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Text
              variant="tag"
              color={isSelected ? "text" : "textSecondary"}
              numberOfLines={1}
              isCentered
            >
              {t(`earnings.weekdays.${getWeekdayIndex(date)}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gaps are inside the touch targets, which keeps seven of them 44 points wide on any phone.
  chart: { flexDirection: "row", marginHorizontal: -SPACING.tiny },
  day: { flex: 1, justifyContent: "flex-end", gap: SPACING.tiny },
  bar: { marginHorizontal: SPACING.tiny, borderRadius: SPACING.small },
});
