import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, uploadSize } from './uploadFormat';

export async function toJpeg({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // The picker's size may be from before the picture's rotation.
  const upright = await context.renderAsync();
  const resized = await context.resize(uploadSize(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, upright, resized].forEach((native) => native.release());
  return { uri: saved.uri };
}

/** The arguments after the field's name in FormData's `append`. */
export const photoPart = ({ uri }) => [{ uri, name: 'ticket.jpg', type: 'image/jpeg' }];
