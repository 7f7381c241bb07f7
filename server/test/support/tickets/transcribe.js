const CHARACTER_WIDTH = 20;

/** A line as the recognizer would give it, on one row of a ticket. */
export function textLine(text, { row = 0, certainty = 0.99, height = 30 } = {}) {
  return {
    text,
    box: { x: 500, y: row * 40, width: text.length * CHARACTER_WIDTH, height, angle: 0 },
    marks: [...text].map((_, index) => ({ certainty, place: (index + 0.5) / text.length - 0.5 })),
  };
}
