import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows without a measured size. Its own jestSetup.js mocks the same module,
// but in version 2.0.2 it also replaces FlashList with undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

// Screens wait for a real server, which can take more than the default second on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// @react-navigation/stack triggers this deprecation warning on import, in every whole-app test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!/^InteractionManager has been deprecated/.test(message)) printWarning(message, ...details);
};
