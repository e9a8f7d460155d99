import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useDeleteAccountMutation, useListCashBalancesQuery } from "../../api/generated/endpoints";
import { Role } from "../../api/generated/enums";
import Button from "../../components/buttons/Button";
import Screen from "../../components/screen/Screen";
import Banner from "../../components/status/Banner";
import QueryContent from "../../components/status/QueryContent";
import Skeleton from "../../components/status/Skeleton";
import IconParagraph from "../../components/text/IconParagraph";
import Text from "../../components/text/Text";
import { useDestructiveCommand } from "../../hooks/useDestructiveCommand";
import { selectUser } from "../../store/core/sessionSlice";
import { endSession } from "../../store/core/sessionThunks";
import { formatPoints } from "../../utils/format";
import { showToast } from "../../utils/toast";
import UnsettledDebts from "./UnsettledDebts";

const CONSEQUENCES = [
  { name: "stores", icon: "storefront", tone: "danger", role: Role.STORE },
  { name: "erased", icon: "trash", tone: "danger" },
  { name: "rewards", icon: "gift", tone: "danger" },
  { name: "kept", icon: "receipt", tone: "neutral" },
  { name: "phone", icon: "call", tone: "neutral" },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const { pointsBalance, roles } = useSelector(selectUser);
  const balancesQuery = useListCashBalancesQuery();
  const consequences = CONSEQUENCES.filter(({ role }) => !role || roles.includes(role));
  const canHaveDebts = roles.includes(Role.STORE) || roles.includes(Role.DRIVER);
  const deleteAccount = useDestructiveCommand(useDeleteAccountMutation(), {
    dialog: {
      icon: "trash",
      title: t("deletion.confirmTitle"),
      message: t("deletion.confirmMessage"),
      confirmLabel: t("deletion.confirm"),
    },
    onSuccess: async () => {
      await dispatch(endSession());
      showToast("success", t("deletion.done"));
    },
  });

  return (
    <Screen
      header={{ title: t("deletion.title") }}
      footer={
        <Button
          title={t("deletion.action")}
          variant="danger"
          isDisabled={canHaveDebts && !balancesQuery.data}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.send()}
        />
      }
    >
      <Text color="textSecondary">{t("deletion.introduction")}</Text>
      {(canHaveDebts || balancesQuery.data) && (
        <QueryContent query={balancesQuery} skeleton={<Skeleton rowCount={1} />} isCompact>
          {(balances) => <UnsettledDebts balances={balances} />}
        </QueryContent>
      )}
      {pointsBalance > 0 && (
        <Banner
          icon="star"
          message={t("deletion.balance", { points: formatPoints(pointsBalance) })}
        />
      )}
      {consequences.map(({ name, icon, tone }) => (
        <IconParagraph
          key={name}
          icon={icon}
          tone={tone}
          title={t(`deletion.${name}.title`)}
          text={t(`deletion.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
