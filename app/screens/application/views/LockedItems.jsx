import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import Column from "../../../components/layout/Column";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/lists/ListRow";
import Icon from "../../../components/text/Icon";
import { joinDetails } from "../../../utils/text";
import { FIELD_GROUPS, isItemEditable, PHOTO_KINDS } from "../items";

/** The items that the reviewer did not flag. */
export default function LockedItems({ application }) {
  const { t } = useTranslation("application");
  const filterLocked = (names) => names.filter((name) => !isItemEditable(application, name));

  function describeGroup({ name, fieldNames }) {
    const lockedNames = filterLocked(fieldNames);
    if (lockedNames.length === fieldNames.length) return t(`steps.${name}.title`);
    return joinDetails(...lockedNames.map((fieldName) => t(`items.${fieldName}`)));
  }

  function describePhotos() {
    const count = filterLocked(PHOTO_KINDS).length;
    if (count === PHOTO_KINDS.length) return t("steps.photos.title");
    return count > 0 ? t("corrections.otherPhotos", { count }) : "";
  }

  const rows = [
    ...FIELD_GROUPS.map((group) => ({ icon: group.icon, title: describeGroup(group) })),
    { icon: "images", title: describePhotos() },
  ].filter(({ title }) => title);

  return (
    <Column gap="small">
      {rows.map(({ icon, title }, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider />}
          <ListRow
            accessible
            role="group"
            aria-label={t("corrections.locked", { item: title })}
            icon={icon}
            title={title}
            trailing={<Icon name="lock-closed" size={16} color="textSecondary" />}
          />
        </Fragment>
      ))}
    </Column>
  );
}
