import { useKeyboardState } from "react-native-keyboard-controller";

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

export const useKeyboardIsUp = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
