import { enclose, enclosePoints, pad, toLocal, toPhoto } from '../boxes.js';
import { clamp } from '../maths.js';

const TICKET_ASPECT = 2;

/** The part of the photo that a ticket with this text on it could cover. */
export function ticketFrame(picture, boxes, angle) {
  const text = enclose(boxes, angle);
  // Text that spans less than a ticket's height may be its top or its bottom.
  const height = Math.max(
    text.height,
    Math.min(2 * (text.width / TICKET_ASPECT) - text.height, text.width * 0.7),
  );
  const frame = pad({ ...text, height }, 0.16, 0.07);
  const photo = enclose([picture.whole], angle);
  const [along, across] = toLocal(photo, frame);
  const within = (value, size) => clamp(value, -size / 2, size / 2);
  const corner = (side) =>
    toPhoto(
      photo,
      within(along + side * frame.width, photo.width),
      within(across + side * frame.height, photo.height),
    );
  return enclosePoints([corner(-0.5), corner(0.5)], angle);
}
