import { useSelector } from "react-redux";
import DoubleTapGuard from "../../components/DoubleTapGuard";
import StageMap from "./StageMap";
import DeliveryPaymentActions from "./courier/DeliveryPaymentActions";
import DeliveryPaymentPanel from "./courier/DeliveryPaymentPanel";
import OrderReturnActions from "./courier/OrderReturnActions";
import OrderReturnPanel from "./courier/OrderReturnPanel";
import ToCustomerActions from "./courier/ToCustomerActions";
import ToCustomerPanel from "./courier/ToCustomerPanel";
import ToStoreActions from "./courier/ToStoreActions";
import ToStorePanel from "./courier/ToStorePanel";
import IdlePanel from "./home/IdlePanel";
import CancellationPanel from "./job/CancellationPanel";
import OfferActions from "./offer/OfferActions";
import OfferPanel from "./offer/OfferPanel";
import PinEntryPanel from "./ride/PinEntryPanel";
import RidePaymentActions from "./ride/RidePaymentActions";
import RidePaymentPanel from "./ride/RidePaymentPanel";
import ToDestinationActions from "./ride/ToDestinationActions";
import ToDestinationPanel from "./ride/ToDestinationPanel";
import ToPickupActions from "./ride/ToPickupActions";
import ToPickupPanel from "./ride/ToPickupPanel";
import { selectStage } from "./stages";

// A Panel scrolls on a small screen, while its Actions stay visible.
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
  cancelled: { Panel: CancellationPanel },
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
