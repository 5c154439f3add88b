export { useGoBack } from "./useGoBack";
export { useUnsavedGuard } from "./useUnsavedGuard";
