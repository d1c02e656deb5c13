import type { Role } from 'react-native';

/** On a phone the system gives each role its keys. */
export const getKeyboardProps: (role: Role, onPress: () => void) => object = () => ({});
