// On iOS the picker is a view that keeps its props; on Android it is a dialog that a call opens.
export { View as default } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };
