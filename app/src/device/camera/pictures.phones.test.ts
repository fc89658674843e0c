import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { takePhotos } from './pictures';

jest.unmock('@app/device/camera/pictures');
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

/** The head of a JPEG file whose only EXIF tag is its orientation. */
const tagged = (orientation: number) =>
  `ffd8ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000ffd9`;

/** Its encoded file says how far it was turned. */
const imageTurnedBy = (degrees: number) => ({
  width: 1,
  height: 1,
  rotateAsync: async (more: number) => imageTurnedBy(degrees + more),
  resizeAsync: async () => imageTurnedBy(degrees),
  toEncodedImageDataAsync: async () => Uint8Array.of(degrees / 90),
  toRawPixelDataAsync: async () => ({
    buffer: new ArrayBuffer(4),
    width: 1,
    height: 1,
    pixelFormat: 'RGBA',
  }),
});

test.each([
  ['upright', tagged(1), 0],
  ['a portrait', tagged(6), 1],
  ['upside down', tagged(3), 2],
  ['a portrait the other way', tagged(8), 3],
  ['not tagged', '00000000', 0],
])('a photo that is %s is turned on Android alone', async (_, hex, turns) => {
  const base64 = Buffer.from(hex, 'hex').toString('base64');
  launchImageLibrary.mockImplementation(async ({ includeBase64 }) => ({
    assets: [{ uri: 'file:///photo.jpg', ...(includeBase64 && { base64 }) }],
  }));
  Images.loadFromFileAsync.mockResolvedValue(imageTurnedBy(0));

  const [read] = await takePhotos('library', 1);
  const photo = await read();
  const expected = Platform.OS === 'android' ? turns : 0;
  expect([...photo.small, ...(await photo.large())]).toEqual([
    expected,
    expected,
  ]);
});
