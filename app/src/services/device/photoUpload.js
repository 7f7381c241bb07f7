import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** `sizeFor` gets the upright picture's size: the picker's may be from before its rotation. */
export async function toJpeg(uri, quality, sizeFor) {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const resized = await context.resize(sizeFor(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  [context, upright, resized].forEach((native) => native.release());
  return { uri: saved.uri };
}

/** The arguments after the field's name in FormData's `append`. */
export const photoPart = ({ uri }) => [{ uri, name: 'ticket.jpg', type: 'image/jpeg' }];
