import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import { useTheme } from "../../../hooks/useTheme";

/** The reviewer's `note` on the item `name`, above the control that changes the item. */
export default function FlaggedItem({ name, note, isChanged, children }) {
  const { t } = useTranslation("application");
  const { colors } = useTheme();
  const title = t(`items.${name}`);
  return (
    <Card
      role="group"
      aria-label={title}
      style={{ borderColor: isChanged ? colors.success : colors.warning }}
    >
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
