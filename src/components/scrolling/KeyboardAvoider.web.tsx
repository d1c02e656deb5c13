// A browser makes room for its on-screen keyboard itself.
export { View as KeyboardAvoider } from 'react-native';
