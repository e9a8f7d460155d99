import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import { useServices } from "../../hooks/useServices";

const EMERGENCY_CONTACTS = [
  { nameKey: "sos.police", number: "112", icon: "shield" },
  { nameKey: "sos.redCross", number: "140", icon: "medkit" },
  { nameKey: "sos.civilDefence", number: "125", icon: "flame" },
];

export default function EmergencyNumbers() {
  const { t } = useTranslation("help");
  const { links } = useServices();
  return EMERGENCY_CONTACTS.map(({ nameKey, number, icon }) => (
    <Card key={number}>
      <ListRow
        icon={icon}
        tone="danger"
        title={t(nameKey)}
        trailing={
          <Button
            title={number}
            label={t("sos.call", { service: t(nameKey), number })}
            icon="call"
            variant="danger"
            isCompact
            onPress={() => links.openDialer(number)}
          />
        }
      />
    </Card>
  ));
}
