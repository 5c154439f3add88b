export { Scanner } from "./Scanner";
