import * as ImagePicker from 'expo-image-picker';
import { toJpeg } from './photoUpload';

// Smaller uploads are misread in ways that still look like valid tickets.
const LONG_SIDE = 1600;
const JPEG_QUALITY = 0.85;
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

const pictureOf = (result) => result?.assets?.[0] ?? null;

let pendingResult;

export const camera = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  /** A picture from the `camera` or the `library`, which needs no permission; null if the user backs out. */
  async pick(source) {
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return pictureOf(await launch(OPTIONS));
  },

  /** The picture that was being taken when Android closed the app to free memory, if any. */
  async interrupted() {
    // Android hands it over only once, and both the navigator and the Check screen ask.
    pendingResult ??= ImagePicker.getPendingResultAsync().catch(() => null);
    return pictureOf(await pendingResult);
  },

  /** Always encodes again: the picture may be HEIC, and its EXIF may hold a location. */
  prepare: (picture) =>
    toJpeg(picture.uri, JPEG_QUALITY, ({ width, height }) => {
      const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
      return { width: Math.round(width * scale), height: Math.round(height * scale) };
    }),
};
