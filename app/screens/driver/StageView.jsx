import { useSelector } from "react-redux";
import DoubleTapGuard from "../../components/buttons/DoubleTapGuard";
import StageMap from "./StageMap";
import { DeliveryPaymentActions, DeliveryPaymentPanel } from "./courier/DeliveryPaymentStage";
import { OrderReturnActions, OrderReturnPanel } from "./courier/OrderReturnStage";
import { ToCustomerActions, ToCustomerPanel } from "./courier/ToCustomerStage";
import { ToStoreActions, ToStorePanel } from "./courier/ToStoreStage";
import { IdlePanel } from "./home/IdleStage";
import { CancellationActions, CancellationPanel } from "./job/CancellationStage";
import { OfferActions, OfferPanel } from "./job/OfferStage";
import { PinEntryPanel } from "./ride/PinEntryStage";
import { RidePaymentActions, RidePaymentPanel } from "./ride/RidePaymentStage";
import { ToDestinationActions, ToDestinationPanel } from "./ride/ToDestinationStage";
import { ToPickupActions, ToPickupPanel } from "./ride/ToPickupStage";
import { selectStage } from "./stages";

// Keyed by selectStage's `name`. `Panel` scrolls inside the sheet, and `Actions` is its fixed
// footer.
const STAGE_COMPONENTS = {
  idle: { Panel: IdlePanel },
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

/** One map for all of the driver's stages, under a sheet that changes with the stage. */
export default function StageView({ navigationButton }) {
  const stage = useSelector(selectStage);
  const { name, offer, job } = stage;
  const { Panel, Actions } = STAGE_COMPONENTS[name];
  const stageKey = `${name}:${(offer ?? job)?.id}`;

  return (
    <StageMap
      stage={stage}
      contentKey={stageKey}
      header={{ navigationButton }}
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
  );
}
