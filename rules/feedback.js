export const FEEDBACK_LENGTH = { min: 10, max: 1000 };

/** Counts characters as a reader would, so that an emoji is one and padding is none. */
export const feedbackLength = (message) => [...message.normalize('NFC').trim()].length;

export function isFeedbackMessage(message) {
  const length = feedbackLength(message);
  return length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max;
}
