import { useTranslation } from "react-i18next";
import Card from "../../../components/layout/Card";
import Column from "../../../components/layout/Column";
import Row from "../../../components/layout/Row";
import Banner from "../../../components/status/Banner";
import IconTile from "../../../components/text/IconTile";
import Text from "../../../components/text/Text";
import { getLocalizedText } from "../../../utils/format";

/** Describes the point under the pin. `address` is undefined while it is being resolved. */
export default function PinAddress({ address }) {
  const { t } = useTranslation("places");
  if (address && !address.isCovered) {
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        title={t("uncovered")}
        message={t("pin.uncoveredMessage")}
      />
    );
  }
  return (
    <Card variant="panel" aria-live="polite">
      <Row>
        <IconTile name="location" tone={address ? "brand" : "neutral"} />
        <Column isFlexible>
          <Text variant="label" color={address ? "text" : "textSecondary"} numberOfLines={1}>
            {address ? getLocalizedText(address.names) : t("pin.resolving")}
          </Text>
          {address && (
            <Text variant="secondary" numberOfLines={1}>
              {getLocalizedText(address.areas)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
