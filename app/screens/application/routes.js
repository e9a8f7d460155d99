import ApplicationObserver from "./ApplicationObserver";
import ApplicationScreen from "./ApplicationScreen";
import PhotoScreen from "./photos/PhotoScreen";

export const stackRoutes = [
  { name: "Application", component: ApplicationScreen },
  { name: "ApplicationPhoto", component: PhotoScreen },
];

export const observers = [ApplicationObserver];
