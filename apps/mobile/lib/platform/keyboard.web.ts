// A browser shrinks the page for its keyboard and scrolls to the focused field by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  TextInput as SheetTextInput,
  View as KeyboardStickyView,
} from 'react-native';
