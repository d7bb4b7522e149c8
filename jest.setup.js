require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Fault tests call logError by design, and errorLog.test.js checks its output.
// Every other warning, and every console.error, is still printed.
const LOG_ERROR_PATTERN = /^[\w." ]+ failed$/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LOG_ERROR_PATTERN.test(message)) {
    printWarning(message, ...details);
  }
};
