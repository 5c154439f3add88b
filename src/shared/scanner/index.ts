export { ScanButton } from "./ScanButton";
export { Scanner } from "./Scanner";
