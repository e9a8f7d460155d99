import { registerDevApp } from "../registerDevApp";
import { isDesktopWindow, showPhoneFrame } from "./phoneFrame";
import { browserServices } from "./services/browserServices";
import { installTextScale } from "./textScale";
import "./preview.css";

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  installTextScale();
  registerDevApp(browserServices);
}
