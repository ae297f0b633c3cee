// React Native's own keyboard events come from the main window, so on Android they miss a field in a sheet.
export { KeyboardAvoidingView, KeyboardEvents, KeyboardProvider } from 'react-native-keyboard-controller';
