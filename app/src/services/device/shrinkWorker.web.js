// A web worker: takes a picture's file, and answers on the message's port with `{ blob }` or `{ error }`.
import { JPEG_QUALITY, uploadSize } from './uploadFormat';

async function shrink(file) {
  const upright = await createImageBitmap(file);
  const { width, height } = uploadSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and black would hide a ticket's ink.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

self.onmessage = ({ data: file, ports: [port] }) =>
  shrink(file).then(
    (blob) => port.postMessage({ blob }),
    (error) => port.postMessage({ error }),
  );
