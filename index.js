import { registerRootComponent } from "expo";
import App from "./App";
import { startErrorReporting } from "./app/api/uncaughtErrors";
import { createPhoneServices } from "./app/services/phoneServices";
import { dispatchInBackground } from "./app/store/runtime";
import { retryQueuedAlert } from "./app/store/support/alertQueue";

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

startErrorReporting(services.apiUrl);
services.backgroundTask.defineTask(() => dispatchInBackground(services, retryQueuedAlert()));
registerRootComponent(() => <App services={services} />);
