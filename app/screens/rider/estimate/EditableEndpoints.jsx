import { useTranslation } from "react-i18next";
import Column from "../../../components/Column";
import Icon from "../../../components/Icon";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import Touchable from "../../../components/Touchable";
import TripConnector from "../../../components/TripConnector";
import { getPlaceName } from "../places/places";

export default function EditableEndpoints({ trip, onEdit }) {
  const { t } = useTranslation();
  return (
    <Row>
      <TripConnector />
      <Column gap="tiny" isFlexible>
        {["pickup", "destination"].map((field) => (
          <Touchable
            key={field}
            accessibilityHint={t(`rider:change.${field}`)}
            onPress={() => onEdit(field)}
          >
            <Row>
              <Column isFlexible>
                <Text variant="caption">{t(field)}</Text>
                <Text variant="label" numberOfLines={1}>
                  {getPlaceName(trip[field])}
                </Text>
              </Column>
              <Icon name="create-outline" size={20} color="textSecondary" />
            </Row>
          </Touchable>
        ))}
      </Column>
    </Row>
  );
}
