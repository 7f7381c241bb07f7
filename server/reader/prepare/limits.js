import createError from 'http-errors';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;

export const tooManyBytes = () => createError(413, 'The photo is larger than 15 MB');

const READABLE = /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;
const UNREADABLE = { HEIC: /^....ftyp(hei|hev|mif1|msf1)/s, AVIF: /^....ftypavi/s, SVG: /<svg/i };

/** Goes by the first bytes, so that no decoder but those of the three formats ever sees an upload. */
export function refuseUnreadableBytes(bytes) {
  if (bytes.length === 0) throw createError(400, 'The photo is empty');
  if (bytes.length > MAX_PHOTO_BYTES) throw tooManyBytes();
  const head = String.fromCharCode(...bytes.subarray(0, 512));
  if (READABLE.test(head)) return;
  const format = Object.keys(UNREADABLE).find((name) => UNREADABLE[name].test(head));
  throw createError(415, `${format ?? 'This kind of file'} is not supported: send a JPEG, PNG or WebP photo`);
}
