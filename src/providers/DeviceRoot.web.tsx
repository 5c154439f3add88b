import "./coveredScreens.css";

// The web build has no swipes and no keyboard to follow.
export { Fragment as DeviceRoot } from "react";
