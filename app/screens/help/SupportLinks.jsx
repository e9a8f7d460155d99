import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import LinkRow from "../../components/lists/LinkRow";
import { useConfig } from "../../hooks/useConfig";
import { useServices } from "../../hooks/useServices";
import { selectUnreadTicketIds } from "../../store/support/ticketsSlice";
import { formatPhone } from "../../utils/phone";
import { isolateLeftToRight } from "../../utils/text";

/** The user's tickets, and the support line if the server has one. */
export default function SupportLinks() {
  const { t } = useTranslation("help");
  const navigation = useNavigation();
  const { links } = useServices();
  const { supportPhone } = useConfig();
  const hasUnreadReply = useSelector(selectUnreadTicketIds).length > 0;

  return (
    <Card>
      <LinkRow
        icon={hasUnreadReply ? "mail-unread" : "chatbubbles"}
        tone={hasUnreadReply ? "accent" : "brand"}
        title={t("tickets.title")}
        titleColor={hasUnreadReply ? "accentText" : "text"}
        subtitle={t(hasUnreadReply ? "tickets.unreadSubtitle" : "tickets.subtitle")}
        onPress={() => navigation.navigate("Tickets")}
      />
      {supportPhone && (
        <>
          <Divider />
          <LinkRow
            icon="call"
            title={t("callSupport")}
            subtitle={isolateLeftToRight(formatPhone(supportPhone))}
            onPress={() => links.openDialer(supportPhone)}
          />
        </>
      )}
    </Card>
  );
}
