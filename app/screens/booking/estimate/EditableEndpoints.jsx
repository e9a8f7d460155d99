import { useTranslation } from "react-i18next";
import Touchable from "../../../components/buttons/Touchable";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Icon from "../../../components/text/Icon";
import Text from "../../../components/text/Text";
import TripConnector from "../../../components/trip/TripConnector";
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
            accessibilityHint={t(`booking:change.${field}`)}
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
