import { registerRootComponent } from "expo";
import App from "../App";
import TestLoginPanel from "./TestLoginPanel";

export function registerDevApp(services) {
  registerRootComponent(() => (
    <App services={services}>
      <TestLoginPanel />
    </App>
  ));
}
