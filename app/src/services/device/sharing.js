import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/**
 * Shares a picture of a mounted view. React Native's own Share drops the picture on Android, and on iOS
 * does not answer when the user chooses an app and then backs out.
 */
export async function sharePicture(view, { title }) {
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path.
  const uri = file.startsWith('/') ? `file://${file}` : file;
  await Sharing.shareAsync(uri, { mimeType: 'image/png', dialogTitle: title });
}
