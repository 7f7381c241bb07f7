import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a mounted view, or downloads it where the browser cannot share files. */
export async function sharePicture(view, { title, fileName }) {
  const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
  const files = [new File([await (await fetch(uri)).blob()], fileName, { type: 'image/png' })];
  if (!navigator.canShare?.({ files })) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return;
  }
  await navigator.share({ files, title }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
