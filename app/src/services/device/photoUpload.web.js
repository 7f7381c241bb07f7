// expo-image-manipulator resizes pixel by pixel in JavaScript on the web, which takes seconds for a phone photo.
export async function toJpeg(uri, quality, sizeFor) {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = sizeFor(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and black would hide a ticket's ink.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  URL.revokeObjectURL(uri);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { uri: URL.createObjectURL(blob), blob };
}

export const photoPart = ({ blob }) => [blob, 'ticket.jpg'];
