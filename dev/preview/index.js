import { registerDevApp } from "../registerDevApp";
import { browserServices } from "./services/browserServices";
import { installTextScale } from "./textScale";
import "./preview.css";

installTextScale();
registerDevApp(browserServices);
