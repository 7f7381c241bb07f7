import { reloadAppAsync } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { toJpeg } from './photoUpload';

const OPTIONS = { mediaTypes: ['images'], quality: 1 };
const ANDROID_10 = 29;
const PICKER_OPENING_MS = 2000;

const pictureOf = (result) => result?.assets?.[0] ?? null;

let interruptedPicture = Promise.resolve(null);
let pickerOpenedAt = null;

async function takePendingPicture() {
  const picture = pictureOf(await ImagePicker.getPendingResultAsync().catch(() => null));
  // New screens while a picker is unanswered: Android destroyed the old ones but kept the process. The library
  // then waits for ever and refuses every later picker, until it is loaded again.
  if (!picture && pickerOpenedAt && Platform.OS === 'android') await reloadAppAsync('The picker was lost');
  return picture;
}

export const camera = {
  async requestPermission() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
    const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10;
    return !needsStorage || (await ImagePicker.requestMediaLibraryPermissionsAsync(true)).granted;
  },

  /** A picture from the `camera` or the `library`, which needs no permission; null if the user backs out. */
  async pick(source) {
    // On iOS a second tap would take the answer from the picker that is still opening.
    if (Platform.OS === 'ios' && pickerOpenedAt && Date.now() - pickerOpenedAt < PICKER_OPENING_MS)
      return null;
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    pickerOpenedAt = Date.now();
    try {
      return pictureOf(await launch(OPTIONS));
    } finally {
      pickerOpenedAt = null;
    }
  },

  /** The picture that was being taken when Android closed the app to free memory, until it is prepared. */
  interrupted() {
    // Android hands it over only once, and both the navigator and the Check screen ask.
    interruptedPicture = interruptedPicture.then((picture) => picture ?? takePendingPicture());
    return interruptedPicture;
  },

  /** Always encodes again: the picture may be HEIC, and its EXIF may hold a location. */
  prepare(picture) {
    // This module outlives the screens on Android, which would scan the same picture each time they return.
    interruptedPicture = Promise.resolve(null);
    return toJpeg(picture);
  },
};
