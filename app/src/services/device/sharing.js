import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a mounted view. On iOS it never settles if the user picks an app and then backs out. */
export async function sharePicture(view, { title }) {
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // React Native's Share drops the picture on Android. On iOS the file is a bare path.
  if (Platform.OS === 'android')
    await Sharing.shareAsync(file, { mimeType: 'image/png', dialogTitle: title });
  else await Share.share({ url: `file://${file}` });
}
