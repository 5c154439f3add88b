export { documentPage } from "./documentPage";
export { documentText } from "./documentText";
