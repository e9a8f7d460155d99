import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useDispatch, useSelector } from "react-redux";
import { RideState, Role } from "../../api/generated/enums";
import { ChatIllustration } from "../../components/art/supportIllustrations";
import Column from "../../components/layout/Column";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import Avatar from "../../components/people/Avatar";
import PersonName from "../../components/people/PersonName";
import Screen from "../../components/screen/Screen";
import { withRide } from "../../components/screen/withRide";
import Banner from "../../components/status/Banner";
import EmptyState from "../../components/status/EmptyState";
import Text from "../../components/text/Text";
import { SPACING } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/useBottomPadding";
import { useDriverPosition } from "../../hooks/useDriverPosition";
import { useServerNow } from "../../hooks/useServerNow";
import { useTheme } from "../../hooks/useTheme";
import { chatSeen, selectUnreadCount } from "../../store/chat/chatSlice";
import { selectIsForeground } from "../../store/core/connectionSlice";
import { formatDuration, getLocalizedText } from "../../utils/format";
import { describeVehicle, getCounterpartName } from "../../utils/rideText";
import { hasChatExpired, isChatOpen } from "../../utils/rides";
import { joinDetails } from "../../utils/text";
import Composer from "./Composer";
import MessageList from "./MessageList";

/** @import { Ride } from "../../utils/rides" */

function ChatTitle({ ride }) {
  const { t } = useTranslation("chat");
  const position = useDriverPosition(ride);
  const name = getCounterpartName(ride);
  const eta = ride.state === RideState.ACCEPTED && position && formatDuration(position.etaSeconds);
  return (
    <Row gap="small" style={styles.title}>
      <Avatar
        name={name}
        photoUrl={ride.viewerRole === Role.RIDER ? ride.driver.photoUrl : null}
        size={40}
      />
      <Column isFlexible>
        <View accessible role="heading">
          <PersonName name={name} />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {ride.viewerRole === Role.RIDER
            ? joinDetails(eta, describeVehicle(ride.driver))
            : t("riderSubtitle", { destination: getLocalizedText(ride.destinationName) })}
        </Text>
      </Column>
    </Row>
  );
}

function ExpiredChat() {
  const { t } = useTranslation("chat");
  return (
    <View style={styles.expiredChat}>
      <EmptyState
        illustration={<ChatIllustration />}
        title={t("empty.removed.title")}
        message={t("empty.removed.message")}
      />
    </View>
  );
}

/** @param {{ ride: Ride }} props */
function ConversationScreen({ ride }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const paddingBottom = useBottomPadding();
  const hasExpired = hasChatExpired(ride, useServerNow());
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const unreadCount = useSelector((state) => selectUnreadCount(state, ride.id));

  useEffect(() => {
    if (unreadCount > 0 && isFocused && isForeground) dispatch(chatSeen(ride.id));
  }, [unreadCount, isFocused, isForeground, dispatch, ride.id]);

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  // With the keyboard open, Screen's `footer` would cover the newest messages. KeyboardAvoidingView
  // shrinks MessageList instead.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.small - paddingBottom}
      style={[styles.screen, { backgroundColor: colors.surface }]}
    >
      <Screen header={{ content: <ChatTitle ride={ride} /> }} isScrollable={false}>
        <Divider />
        {hasExpired ? <ExpiredChat /> : <MessageList ref={listRef} ride={ride} />}
        <View style={[styles.footer, { paddingBottom }]}>
          {isChatOpen(ride) && <Composer ride={ride} onSend={scrollToNewest} />}
          {!isChatOpen(ride) && !hasExpired && (
            <Banner icon="lock-closed" tone="neutral" message={t("closed")} />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

export default withRide(ConversationScreen, "chat:title");

const styles = StyleSheet.create({
  title: { flex: 1 },
  screen: { flex: 1 },
  expiredChat: { flex: 1, padding: SPACING.gutter },
  footer: { paddingHorizontal: SPACING.gutter },
});
