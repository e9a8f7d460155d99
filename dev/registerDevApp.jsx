import { registerRootComponent } from "expo";
import App from "../App";
import { dispatchInBackground } from "../app/store/runtime";
import { retryQueuedAlert } from "../app/store/support/alertQueue";
import TestLoginPanel from "./TestLoginPanel";

export function registerDevApp(services) {
  services.backgroundTask.defineTask(() => dispatchInBackground(services, retryQueuedAlert()));
  registerRootComponent(() => (
    <App services={services}>
      <TestLoginPanel />
    </App>
  ));
}
