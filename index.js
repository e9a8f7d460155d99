import { registerRootComponent } from "expo";
import App from "./App";
import { startErrorReporting } from "./app/api/uncaughtErrors";
import { createPhoneServices } from "./app/services/phoneServices";

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

startErrorReporting(services.apiUrl);
registerRootComponent(() => <App services={services} />);
