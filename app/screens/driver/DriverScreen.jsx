import { createSelector } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { DeliveryState, JobType, RideState } from "../../api/generated/enums";
import DoubleTapGuard from "../../components/buttons/DoubleTapGuard";
import { useAutoClose } from "../../hooks/useAutoClose";
import {
  selectArrivedJobId,
  selectCancelledJob,
  selectIsOtherSessionDriving,
  selectUndeliveredOrder,
} from "../../store/driver/driverSlice";
import { selectOffer } from "../../store/driver/offersSlice";
import { selectCurrentJob, selectIsOnDuty } from "../../store/driver/selectors";
import RideCancellationProvider from "../ride/RideCancellationProvider";
import { IdlePanel } from "./IdleStage";
import { OtherPhoneActions, OtherPhonePanel } from "./OtherPhoneStage";
import StageMap from "./StageMap";
import { CancellationActions, CancellationPanel } from "./job/CancellationStage";
import {
  DeliveryPaymentActions,
  DeliveryPaymentPanel,
  OrderReturnActions,
  OrderReturnPanel,
  ToCustomerActions,
  ToCustomerPanel,
  ToStoreActions,
  ToStorePanel,
} from "./job/DeliveryStages";
import { OfferActions, OfferPanel } from "./job/OfferStage";
import {
  PinEntryPanel,
  RidePaymentActions,
  RidePaymentPanel,
  ToDestinationActions,
  ToDestinationPanel,
  ToPickupActions,
  ToPickupPanel,
} from "./job/RideStages";

// Keyed by selectStage's `name`. `Panel` scrolls inside the sheet, and `Actions` is its footer.
const STAGE_COMPONENTS = {
  idle: { Panel: IdlePanel },
  otherPhone: { Panel: OtherPhonePanel, Actions: OtherPhoneActions },
  offer: { Panel: OfferPanel, Actions: OfferActions },
  toPickup: { Panel: ToPickupPanel, Actions: ToPickupActions },
  pinEntry: { Panel: PinEntryPanel },
  toDestination: { Panel: ToDestinationPanel, Actions: ToDestinationActions },
  ridePayment: { Panel: RidePaymentPanel, Actions: RidePaymentActions },
  toStore: { Panel: ToStorePanel, Actions: ToStoreActions },
  toCustomer: { Panel: ToCustomerPanel, Actions: ToCustomerActions },
  deliveryPayment: { Panel: DeliveryPaymentPanel, Actions: DeliveryPaymentActions },
  orderReturn: { Panel: OrderReturnPanel, Actions: OrderReturnActions },
  cancelled: { Panel: CancellationPanel, Actions: CancellationActions },
};

function getJobStageName(job, hasArrived) {
  return {
    [RideState.ACCEPTED]: "toPickup",
    [RideState.ARRIVING]: "pinEntry",
    [RideState.IN_PROGRESS]: hasArrived || job.finalFareLbp ? "ridePayment" : "toDestination",
    [DeliveryState.ASSIGNED]: "toStore",
    [DeliveryState.PICKED_UP]: hasArrived ? "deliveryPayment" : "toCustomer",
  }[job.state];
}

/** Returns what the driver's screen shows: the stage's `name`, and its `offer` or `job`. */
const selectStage = createSelector(
  [
    (state) => selectIsOnDuty(state) && selectIsOtherSessionDriving(state),
    selectOffer,
    selectCurrentJob,
    selectArrivedJobId,
    selectCancelledJob,
    selectUndeliveredOrder,
  ],
  (isOnOtherPhone, offer, job, arrivedJobId, cancelledJob, undeliveredOrder) => {
    if (isOnOtherPhone) return { name: "otherPhone" };
    if (offer) return { name: "offer", offer };
    if (job) return { name: getJobStageName(job, job.id === arrivedJobId), job };
    if (cancelledJob) return { name: "cancelled", job: cancelledJob };
    if (undeliveredOrder) return { name: "orderReturn", job: undeliveredOrder };
    return { name: "idle" };
  },
);

/**
 * One map for all of the driver's stages, under a sheet that changes with the stage. It is the
 * drawer's DriverHome route, and the stack's DriverJob route, which shows an offer and its job
 * above another screen without unmounting that screen.
 */
export default function DriverScreen({ route }) {
  const stage = useSelector(selectStage);
  const { name, offer, job } = stage;
  const { Panel, Actions } = STAGE_COMPONENTS[name];
  const stageKey = `${name}:${(offer ?? job)?.id}`;
  const isInStack = route.name === "DriverJob";

  useAutoClose(isInStack && name === "idle");

  return (
    <RideCancellationProvider ride={job?.type === JobType.RIDE ? job : null}>
      <StageMap
        stage={stage}
        contentKey={stageKey}
        header={{ navigationButton: isInStack ? "minimize" : "menu" }}
        footer={
          Actions && (
            <DoubleTapGuard key={stageKey}>
              <Actions offer={offer} job={job} />
            </DoubleTapGuard>
          )
        }
      >
        <Panel key={stageKey} offer={offer} job={job} />
      </StageMap>
    </RideCancellationProvider>
  );
}
