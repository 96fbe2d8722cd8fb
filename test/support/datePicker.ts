// On Android the package throws at import without its native module. Import this file ahead of any
// screen with a date field; a test then answers through the props that the picker was given.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
