import { PermissionsAndroid } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { screen, userEvent } from '@testing-library/react-native';

import { describePhoto } from '@consign/domain/photos/describe';
import { drawGarment } from '@consign/domain/photos/garments/draw';

import { newId } from '@app/api/ids';

import { jpeg } from '../../../../server/test/jpeg';
import { appOnRealServer } from '../../../test/render-app';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.unmock('@app/device/camera/pictures');
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const app = appOnRealServer();
const JPEG = new Uint8Array(jpeg('A picture'));
const pictureOf = (kind, color) => drawGarment({ kind, color }, { side: 128 });
const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

/** Stands in for the system's camera and the native image library. */
function cameraSees({ width, height, data }) {
  const image = {
    width,
    height,
    resizeAsync: async () => image,
    toEncodedImageDataAsync: async () => ({ buffer: JPEG.buffer }),
    toRawPixelDataAsync: async () => ({
      buffer: data.buffer,
      width,
      height,
      pixelFormat: 'RGBA',
    }),
  };
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  Images.loadFromFileAsync.mockResolvedValue(image);
}

test('Find opens a piece from its photo, and leaves out those that are sold', async () => {
  const owner = await app.newShop();
  async function addPiece(title, kind, color) {
    const id = newId();
    await owner.put(
      `/photos/${id}?descriptor=${describePhoto(pictureOf(kind, color))}`,
      JPEG,
      'image/jpeg',
    );
    return (await owner.addItems({ title, photos: [id] }))[0];
  }
  await owner.sellForCash(await addPiece('Sold dress', 'dress', '#b02a37'));
  await addPiece('Blue coat', 'coat', '#2b3a55');
  await addPiece('Red dress', 'dress', '#a82f3a');
  await app.start(owner);
  await screen.findByRole('button', { name: 'Sync: Up to date' });

  cameraSees(pictureOf('dress', '#b02a37'));
  await press('Find');
  await press('Search by photo');
  await press('Take a photo');
  const offered = await screen.findAllByRole('button', {
    name: /(dress|coat).*€50/,
  });
  expect(offered).toHaveLength(2);
  expect(offered[0]).toHaveTextContent(/Red dress/);

  await userEvent.press(offered[0]);
  expect(await screen.findByText('Sale price')).toBeOnTheScreen();
});
