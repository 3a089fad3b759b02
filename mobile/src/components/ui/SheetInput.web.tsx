// The sheet library's own input calls phone-only APIs when it loses focus.
export { TextInput as SheetInput } from 'react-native';
