import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { COLORS } from "../../../constants/theme";

/** The reviewer's `note` on the item `name`, above the control that changes the item. */
export default function FlaggedItem({ name, note, isChanged, children }) {
  const { t } = useTranslation("application");
  const title = t(`items.${name}`);
  return (
    <Card role="group" aria-label={title} style={isChanged ? styles.changed : styles.unchanged}>
      <Column>
        <Row justify="space-between">
          <Text role="heading" variant="label">
            {title}
          </Text>
          {isChanged && (
            <Row gap="tiny">
              <Icon name="checkmark" size={16} color="successText" />
              <Text variant="secondary" weight="semiBold" color="successText">
                {t("corrections.changed")}
              </Text>
            </Row>
          )}
        </Row>
        <Text variant="secondary">{t("corrections.note", { note })}</Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  unchanged: { borderColor: COLORS.warning },
  changed: { borderColor: COLORS.success },
});
