export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';
export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
