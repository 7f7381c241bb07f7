import { NativeModules, Share } from 'react-native';
import { isAndroid, nativeModule } from './nativeModule';

const VIEW_TAG = 42;

const captureRef = jest.fn(async () => (isAndroid ? 'file:///tmp/table.png' : '/tmp/table.png'));
Object.assign(NativeModules.RNViewShot, { captureRef });
const { shareAsync } = nativeModule('ExpoSharing', { shareAsync: jest.fn() });
const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

const { sharePicture } = require('../../src/services/device/sharing');

test('a view is shared as a PNG file', async () => {
  await sharePicture(VIEW_TAG, { title: 'Cần Thơ' });
  const asFile = expect.objectContaining({ format: 'png', result: 'tmpfile' });
  expect(captureRef).toHaveBeenCalledWith(VIEW_TAG, asFile);
  const url = 'file:///tmp/table.png';
  expect([...shareAsync.mock.calls, ...share.mock.calls]).toEqual([
    isAndroid ? [url, { mimeType: 'image/png', dialogTitle: 'Cần Thơ' }] : [{ url }],
  ]);
});
