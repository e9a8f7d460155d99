import { withRide } from "../../components/screen/withRide";
import ConversationScreen from "./ConversationScreen";

export const stackRoutes = [
  { name: "Chat", component: withRide(ConversationScreen, "chat:title") },
];
