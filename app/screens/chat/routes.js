import { withRide } from "../../components/withRide";
import ConversationScreen from "./ConversationScreen";

export const stackRoutes = [
  { name: "Chat", component: withRide(ConversationScreen, "chat:title") },
];
