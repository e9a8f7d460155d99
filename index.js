import { registerRootComponent } from "expo";
import App from "./App";
import { createPhoneServices } from "./app/services/phoneServices";

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
