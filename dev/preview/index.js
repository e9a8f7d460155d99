import { registerDevApp } from "../registerDevApp";
import { browserServices } from "./services/browserServices";
import { installTextScale } from "./textScale";
import "./phoneFrame.css";
import "./preview.css";

const MAX_PHONE_WIDTH = 600;

function isDesktopWindow() {
  return window === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page in a phone-sized iframe, so that `Dimensions` and modals have that size too. */
function showPhoneFrame() {
  const frame = document.createElement("iframe");
  frame.id = "phone-frame";
  frame.title = document.title;
  frame.src = window.location.href;
  document.getElementById("root").replaceWith(frame);
}

if (isDesktopWindow()) {
  showPhoneFrame();
} else {
  installTextScale();
  registerDevApp(browserServices);
}
