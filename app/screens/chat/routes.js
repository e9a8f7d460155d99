import { withRide } from "../trip/withRide";
import ConversationScreen from "./ConversationScreen";

export const stackRoutes = [{ name: "Chat", component: withRide(ConversationScreen) }];
