import { registerDevApp } from "../registerDevApp";
import { browserServices } from "./services/browserServices";
import "./preview.css";

registerDevApp(browserServices);
