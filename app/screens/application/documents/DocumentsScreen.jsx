import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import {
  useGetCurrentApplicationQuery,
  useGetDriverStateQuery,
} from "../../../api/generated/endpoints";
import { UpdateKind } from "../../../api/generated/enums";
import TukTukSide from "../../../components/art/TukTukSide";
import ArtworkCard from "../../../components/layout/ArtworkCard";
import Column from "../../../components/layout/Column";
import RowList from "../../../components/lists/RowList";
import Plate from "../../../components/people/Plate";
import Screen from "../../../components/screen/Screen";
import QueryContent from "../../../components/status/QueryContent";
import Text from "../../../components/text/Text";
import { selectDriverProfile } from "../../../store/driver/driverSlice";
import { convertToDateText } from "../form/calendarDates";
import EligibilityNotice from "./EligibilityNotice";
import UpdateRow from "./UpdateRow";

function ApprovedDetails({ profile: { plate, vehicleColour, licenceExpiresOn } }) {
  const { t } = useTranslation("application");
  return (
    <ArtworkCard artwork={<TukTukSide color={vehicleColour} width={116} />}>
      <Column gap="small" align="flex-start">
        <Plate plate={plate} isLarge />
        {licenceExpiresOn && (
          <Column accessible>
            <Text variant="secondary">{t("documents.expiryDate")}</Text>
            <Text variant="label">{convertToDateText(licenceExpiresOn)}</Text>
          </Column>
        )}
      </Column>
    </ArtworkCard>
  );
}

export default function DocumentsScreen() {
  const { t } = useTranslation("application");
  const profile = useSelector(selectDriverProfile);
  const stateQuery = useGetDriverStateQuery();
  useGetCurrentApplicationQuery();

  return (
    <Screen header={{ title: t("documents.title") }}>
      <QueryContent query={{ ...stateQuery, currentData: profile }} isCompact>
        {() => <ApprovedDetails profile={profile} />}
      </QueryContent>
      <RowList>
        {profile?.needsReactivation && <EligibilityNotice />}
        <UpdateRow
          kind={UpdateKind.LICENCE}
          icon="card"
          title={t("update.kinds.licence.title")}
          subtitle={t("documents.licenceHint")}
        />
        <UpdateRow
          kind={UpdateKind.VEHICLE}
          icon="swap-horizontal"
          title={t("update.kinds.vehicle.title")}
          subtitle={t("documents.vehicleHint")}
        />
      </RowList>
    </Screen>
  );
}
