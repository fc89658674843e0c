/* eslint-disable @typescript-eslint/no-require-imports -- a mock factory cannot import */
import { configure } from '@testing-library/react-native';

// Stand-ins for the native modules that every screen reaches.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-haptic-feedback', () => ({
  __esModule: true,
  default: { trigger: jest.fn() },
  trigger: jest.fn(),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@app/device/files', () => ({
  pickFile: jest.fn(),
  saveFile: jest.fn(),
}));
jest.mock('@app/device/sqlite', () => {
  const { nodeSqlite } = require('./node-sqlite');
  const files = new Map();
  return {
    hasFileStorage: async () => true,
    filesRemoved: { listen: () => () => {} },
    // A file keeps its content when it is closed.
    async openSqlite(name: string) {
      if (!files.has(name))
        files.set(name, { ...nodeSqlite(), close: async () => {} });
      return files.get(name);
    },
  };
});
jest.mock('@app/device/secrets', () => {
  const secrets = new Map();
  return {
    readSecret: async (name: string) => secrets.get(name) ?? null,
    writeSecret: async (name: string, value: string) =>
      void secrets.set(name, value),
  };
});

jest.mock('@app/device/camera/BarcodeView', () => ({
  BarcodeView: jest.fn(() => null),
}));
jest.mock('@app/device/camera/pictures', () => ({
  offersCamera: () => true,
  takePhotos: jest.fn(),
}));

// Jest's Android has no permission dialog to answer.
jest.mock('@app/device/local-network', () => ({
  allowLocalNetwork: async () => {},
}));
configure({ asyncUtilTimeout: 120_000 });
