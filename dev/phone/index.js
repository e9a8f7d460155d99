import { createPhoneServices } from "../../app/services/phoneServices";
import { registerDevApp } from "../registerDevApp";

registerDevApp(createPhoneServices(process.env.EXPO_PUBLIC_API_URL));
