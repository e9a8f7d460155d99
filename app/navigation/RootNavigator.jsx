import { createDrawerNavigator } from "@react-navigation/drawer";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Role } from "../api/generated/enums";
import UnreadReplyDot from "../components/status/UnreadReplyDot";
import { useTheme } from "../hooks/useTheme";
import { useWindowSizes } from "../hooks/useWindowSizes";
import ApplicationScreen from "../screens/application/ApplicationScreen";
import DocumentsScreen from "../screens/application/documents/DocumentsScreen";
import PhotoScreen from "../screens/application/photos/PhotoScreen";
import CodeEntryScreen from "../screens/auth/CodeEntryScreen";
import IntroScreen from "../screens/auth/IntroScreen";
import ProfileLoadingScreen from "../screens/auth/ProfileLoadingScreen";
import RegistrationScreen from "../screens/auth/RegistrationScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import SuspendedScreen from "../screens/auth/SuspendedScreen";
import EndpointPinScreen from "../screens/booking/EndpointPinScreen";
import EstimateScreen from "../screens/booking/EstimateScreen";
import HomeScreen from "../screens/booking/HomeScreen";
import PlanRideScreen from "../screens/booking/PlanRideScreen";
import PassengerScreen from "../screens/booking/details/PassengerScreen";
import PickupNoteScreen from "../screens/booking/details/PickupNoteScreen";
import DriverPickerScreen from "../screens/booking/drivers/DriverPickerScreen";
import AddressPinScreen from "../screens/booking/saved/AddressPinScreen";
import AddressSearchScreen from "../screens/booking/saved/AddressSearchScreen";
import SavedPlaceFormScreen from "../screens/booking/saved/SavedPlaceFormScreen";
import SavedPlacesScreen from "../screens/booking/saved/SavedPlacesScreen";
import ConversationScreen from "../screens/chat/ConversationScreen";
import ScannerScreen from "../screens/counter/ScannerScreen";
import ActiveJobBar from "../screens/driver/ActiveJobBar";
import DeliveryFailureScreen from "../screens/driver/DeliveryFailureScreen";
import DriverScreen from "../screens/driver/DriverScreen";
import StoreDebtsScreen from "../screens/driver/debts/StoreDebtsScreen";
import EarningsScreen from "../screens/driver/earnings/EarningsScreen";
import HelpScreen from "../screens/help/HelpScreen";
import NewContactScreen from "../screens/help/contacts/NewContactScreen";
import TrustedContactsScreen from "../screens/help/contacts/TrustedContactsScreen";
import NewTicketScreen from "../screens/help/tickets/NewTicketScreen";
import TicketListScreen from "../screens/help/tickets/TicketListScreen";
import TicketScreen from "../screens/help/tickets/TicketScreen";
import OrdersScreen from "../screens/orders/OrdersScreen";
import OrderAddressPinScreen from "../screens/orders/address/OrderAddressPinScreen";
import OrderAddressScreen from "../screens/orders/address/OrderAddressScreen";
import FeeAgreementScreen from "../screens/orders/detail/FeeAgreementScreen";
import OrderDetailScreen from "../screens/orders/detail/OrderDetailScreen";
import BranchPhoneScreen from "../screens/orders/form/BranchPhoneScreen";
import NewOrderScreen from "../screens/orders/form/NewOrderScreen";
import CourierMapScreen from "../screens/orders/map/CourierMapScreen";
import UpdateScreen from "../screens/recovery/UpdateScreen";
import RewardsScreen from "../screens/rewards/RewardsScreen";
import ReservationListScreen from "../screens/rewards/reservations/ReservationListScreen";
import ReservationScreen from "../screens/rewards/reservations/ReservationScreen";
import DestinationEstimateScreen from "../screens/ride/destination/DestinationEstimateScreen";
import DestinationPinScreen from "../screens/ride/destination/DestinationPinScreen";
import DestinationSearchScreen from "../screens/ride/destination/DestinationSearchScreen";
import RideDetailScreen from "../screens/ride/history/RideDetailScreen";
import RidesScreen from "../screens/ride/history/RidesScreen";
import LiveRideScreen from "../screens/ride/live/LiveRideScreen";
import ReceiptScreen from "../screens/ride/receipt/ReceiptScreen";
import ChangePhoneScreen from "../screens/settings/ChangePhoneScreen";
import ConfirmPhoneScreen from "../screens/settings/ConfirmPhoneScreen";
import DeleteAccountScreen from "../screens/settings/DeleteAccountScreen";
import EditNameScreen from "../screens/settings/EditNameScreen";
import PrivacyNoticeScreen from "../screens/settings/PrivacyNoticeScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import { selectMustUpdate } from "../store/core/appUpdate";
import { selectConfig } from "../store/core/configSlice";
import { selectHasSeenOnboarding } from "../store/core/preferencesSlice";
import {
  selectHomeRouteName,
  selectIsSignedIn,
  selectIsSuspended,
  selectUser,
} from "../store/core/sessionSlice";
import DriverObserver from "./DriverObserver";
import MenuContent, { findHomeRouteName } from "./MenuContent";
import NavigationObserver from "./NavigationObserver";
import OverlayProvider from "./OverlayProvider";
import QueryObserver from "./QueryObserver";
import ToastObserver from "./ToastObserver";

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

function buildNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

function selectSessionStage(state) {
  if (selectIsSuspended(state)) return "suspended";
  if (selectIsSignedIn(state) && !(selectUser(state) && selectConfig(state))) return "loading";
  if (selectMustUpdate(state)) return "outdated";
  if (!selectIsSignedIn(state)) return selectHasSeenOnboarding(state) ? "signedOut" : "onboarding";
  return selectUser(state).name ? "registered" : "unregistered";
}

/** The drawer's screens, in menu order. `options.icon` is the name that MenuContent gives Icon. */
function MenuNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { drawerWidth } = useWindowSizes();
  const { roles } = useSelector(selectUser);
  const lastHomeRouteName = useSelector(selectHomeRouteName);

  return (
    <>
      <Drawer.Navigator
        initialRouteName={findHomeRouteName(roles, lastHomeRouteName)}
        backBehavior="initialRoute"
        drawerContent={(props) => <MenuContent {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: "front",
          drawerStyle: { width: drawerWidth, backgroundColor: colors.transparent },
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: t("actions.close"),
          // An edge swipe would compete with panning the map. The open drawer still closes by swipe.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen
          name="Home"
          component={HomeScreen}
          options={{ title: t("booking:drawerTitle"), icon: "home" }}
        />
        {roles.includes(Role.DRIVER) && (
          <Drawer.Screen
            name="DriverHome"
            component={DriverScreen}
            options={{ title: t("driver:drawerTitle"), icon: "speedometer" }}
          />
        )}
        <Drawer.Screen
          name="Rides"
          component={RidesScreen}
          options={{ title: t("ride:history.title"), icon: "time" }}
        />
        <Drawer.Screen
          name="Rewards"
          component={RewardsScreen}
          options={{ title: t("rewards:drawerTitle"), icon: "gift" }}
        />
        {roles.includes(Role.STORE) && (
          <Drawer.Screen
            name="Orders"
            component={OrdersScreen}
            options={{ title: t("orders:drawerTitle"), icon: "storefront" }}
          />
        )}
        {roles.includes(Role.COUNTER) && (
          <Drawer.Screen
            name="Scanner"
            component={ScannerScreen}
            options={{ title: t("counter:title"), icon: "qr-code" }}
          />
        )}
        <Drawer.Screen
          name="Help"
          component={HelpScreen}
          options={{ title: t("help:title"), icon: "help-buoy", badge: <UnreadReplyDot /> }}
        />
        <Drawer.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t("settings:title"), icon: "settings" }}
        />
      </Drawer.Navigator>
      <QueryObserver />
      <DriverObserver />
      <ActiveJobBar />
      <NavigationObserver />
      {/* After NavigationObserver: a ride whose screen has just been opened needs no toast. */}
      <ToastObserver />
    </>
  );
}

export default function RootNavigator() {
  const { i18n } = useTranslation();
  const theme = useTheme();
  const stage = useSelector(selectSessionStage);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOutdatedSession = stage === "outdated" && isSignedIn;

  return (
    <NavigationContainer direction={i18n.dir()} theme={buildNavigationTheme(theme)}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {stage === "onboarding" && <Stack.Screen name="Intro" component={IntroScreen} />}
          {stage === "signedOut" && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
            </>
          )}
          {stage === "outdated" && <Stack.Screen name="Update" component={UpdateScreen} />}
          {stage === "suspended" && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
          {stage === "loading" && (
            <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
          )}
          {stage === "unregistered" && (
            <Stack.Screen name="Registration" component={RegistrationScreen} />
          )}
          {stage === "registered" && (
            <>
              <Stack.Screen name="Menu" component={MenuNavigator} />

              <Stack.Screen name="PlanRide" component={PlanRideScreen} />
              <Stack.Screen name="EndpointPin" component={EndpointPinScreen} />
              <Stack.Screen name="Estimate" component={EstimateScreen} />
              <Stack.Screen name="Passenger" component={PassengerScreen} />
              <Stack.Screen name="PickupNote" component={PickupNoteScreen} />
              <Stack.Screen name="DriverPicker" component={DriverPickerScreen} />
              <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
              <Stack.Screen name="SavedPlaceForm" component={SavedPlaceFormScreen} />
              <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
              <Stack.Screen name="AddressPin" component={AddressPinScreen} />

              <Stack.Screen name="LiveRide" component={LiveRideScreen} />
              <Stack.Screen name="DestinationSearch" component={DestinationSearchScreen} />
              <Stack.Screen name="DestinationPin" component={DestinationPinScreen} />
              <Stack.Screen name="DestinationEstimate" component={DestinationEstimateScreen} />
              <Stack.Screen name="Receipt" component={ReceiptScreen} />
              <Stack.Screen name="RideDetail" component={RideDetailScreen} />
              <Stack.Screen name="Chat" component={ConversationScreen} />

              <Stack.Screen name="DriverJob" component={DriverScreen} />
              <Stack.Screen name="StoreDebts" component={StoreDebtsScreen} />
              <Stack.Screen name="DeliveryFailure" component={DeliveryFailureScreen} />
              <Stack.Screen name="Earnings" component={EarningsScreen} />

              <Stack.Screen name="Reservation" component={ReservationScreen} />
              <Stack.Screen name="Reservations" component={ReservationListScreen} />

              <Stack.Screen name="NewOrder" component={NewOrderScreen} />
              <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
              <Stack.Screen name="OrderAddress" component={OrderAddressScreen} />
              <Stack.Screen name="OrderAddressPin" component={OrderAddressPinScreen} />
              <Stack.Screen name="FeeAgreement" component={FeeAgreementScreen} />
              <Stack.Screen name="BranchPhone" component={BranchPhoneScreen} />
              <Stack.Screen name="CourierMap" component={CourierMapScreen} />

              <Stack.Screen name="Application" component={ApplicationScreen} />
              <Stack.Screen name="Documents" component={DocumentsScreen} />
              <Stack.Screen name="ApplicationPhoto" component={PhotoScreen} />

              <Stack.Screen name="EditName" component={EditNameScreen} />
              <Stack.Screen name="ChangePhone" component={ChangePhoneScreen} />
              <Stack.Screen name="ConfirmPhone" component={ConfirmPhoneScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            </>
          )}
          {(stage === "registered" || isOutdatedSession) && (
            <Stack.Group navigationKey={stage}>
              {/* SOS and a live ride push Help onto the stack, so that Back returns to them. */}
              <Stack.Screen name="EmergencyHelp" component={HelpScreen} />
              <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
              <Stack.Screen name="NewContact" component={NewContactScreen} />
              <Stack.Screen name="NewTicket" component={NewTicketScreen} />
              <Stack.Screen name="Tickets" component={TicketListScreen} />
              <Stack.Screen name="Ticket" component={TicketScreen} />
            </Stack.Group>
          )}
          {/* Exists in every stage. `navigationKey` closes it when `stage` changes. */}
          <Stack.Screen
            name="PrivacyNotice"
            component={PrivacyNoticeScreen}
            navigationKey={stage}
          />
        </Stack.Navigator>
        {/* Finds a job that this phone does not know of yet, which ends the `outdated` stage. */}
        {isOutdatedSession && <QueryObserver />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
