import { useTranslation } from "react-i18next";
import {
  useDeleteTrustedContactMutation,
  useListTrustedContactsQuery,
} from "../../../api/generated/endpoints";
import { MailIllustration } from "../../../components/art/supportIllustrations";
import Button from "../../../components/buttons/Button";
import IconButton from "../../../components/buttons/IconButton";
import ListRow from "../../../components/lists/ListRow";
import RowList from "../../../components/lists/RowList";
import Avatar from "../../../components/people/Avatar";
import Screen from "../../../components/screen/Screen";
import EmptyState from "../../../components/status/EmptyState";
import QueryContent from "../../../components/status/QueryContent";
import Text from "../../../components/text/Text";
import { useDestructiveCommand } from "../../../hooks/useDestructiveCommand";
import { formatPhone } from "../../../utils/phone";
import { isolateLeftToRight } from "../../../utils/text";

const MAX_CONTACTS = 3;

function ContactRow({ contact: { id, name, phone } }) {
  const { t } = useTranslation("help");
  const deleteContact = useDestructiveCommand(useDeleteTrustedContactMutation(), {
    dialog: {
      icon: "trash",
      title: t("contacts.removeTitle", { name }),
      message: t("contacts.removeMessage"),
      confirmLabel: t("contacts.remove"),
    },
  });
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={isolateLeftToRight(formatPhone(phone))}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="neutral"
          label={t("contacts.removeLabel", { name })}
          isDisabled={deleteContact.isPending}
          onPress={() => deleteContact.send({ contactId: id })}
        />
      }
    />
  );
}

export default function TrustedContactsScreen({ navigation }) {
  const { t } = useTranslation("help");
  const contactsQuery = useListTrustedContactsQuery();
  const canAdd = contactsQuery.data?.items.length < MAX_CONTACTS;

  function renderContacts({ items: contacts }) {
    if (contacts.length === 0) {
      return (
        <EmptyState
          illustration={<MailIllustration />}
          title={t("contacts.emptyTitle")}
          message={t("contacts.introduction")}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">{t("contacts.introduction")}</Text>
        <RowList>
          {contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </RowList>
      </>
    );
  }

  return (
    <Screen
      header={{ title: t("contacts.title") }}
      footer={
        canAdd && (
          <Button title={t("contacts.add")} onPress={() => navigation.navigate("NewContact")} />
        )
      }
    >
      <QueryContent query={contactsQuery}>{renderContacts}</QueryContent>
    </Screen>
  );
}
