import { registerDevApp } from "../registerDevApp";
import { browserServices } from "./services/browserServices";

registerDevApp(browserServices);
