// A browser makes room for its keyboard itself. The library does nothing there, yet brings Reanimated with it.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";

export const useKeyboardIsUp = (): boolean => false;
