import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a mounted view. */
export async function sharePicture(view, { title }) {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // React Native's Share drops the picture on Android.
  if (Platform.OS === 'android') await Sharing.shareAsync(uri, { mimeType: 'image/png', dialogTitle: title });
  else await Share.share({ url: uri });
}
