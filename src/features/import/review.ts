// What the import needs once a file is picked. It is loaded then, with its libraries.
export { openFile } from "./openFile";
export { PreviewScreen } from "./PreviewScreen";
