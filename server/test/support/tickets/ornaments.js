// The parts of a ticket that are not text. A ticket is 1000 by 500 units.
export const hsl = (hue, saturation, lightness) =>
  `hsl(${Math.round(hue + 360) % 360},${saturation}%,${lightness}%)`;

export const panel = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const ring = (x, y, radius, stroke, width, fill = 'none') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>`;

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Fine security waves across a band. */
export function waves(random, top, height, stroke) {
  const half = random.integer(18, 45);
  return repeat(
    Math.floor(height / 9) - 1,
    (row) =>
      `<path d="M${-row * 7} ${top + 9 + row * 9}q${half / 2} -16 ${half} 0${`t${half} 0`.repeat(70)}" fill="none" stroke="${stroke}"/>`,
  );
}

export function flower(x, y, radius, hue) {
  const petal = (index) =>
    `<ellipse cx="${radius / 2}" rx="${radius / 2}" ry="${radius / 4}" transform="rotate(${index * 45})" fill="${hsl(hue, 80, index % 2 ? 72 : 58)}"/>`;
  return `<g transform="translate(${x} ${y})">${repeat(8, petal)}<circle r="${radius / 5}" fill="#fc3"/></g>`;
}

export function bouquet(random, x, y) {
  const place = () => [x + random.between(-125, 125), y + random.between(-48, 48)];
  const leaf = () =>
    `<ellipse rx="42" ry="11" transform="translate(${place()}) rotate(${random.integer(0, 180)})" fill="${hsl(random.integer(90, 150), 55, random.integer(25, 45))}"/>`;
  return (
    repeat(26, leaf) + repeat(12, () => flower(...place(), random.integer(20, 38), random.integer(-50, 55)))
  );
}

export const barCode = (random, x, y) =>
  panel(x - 4, y - 4, 78, 78, '#fff') +
  repeat(196, (cell) =>
    random.chance(0.5) ? panel(x + (cell % 14) * 5, y + Math.floor(cell / 14) * 5, 5, 5, '#423') : '',
  );
