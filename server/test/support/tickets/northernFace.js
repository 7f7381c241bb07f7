// An invented Northern ticket: it names no station, and prints a 0 before its five digits.
import { lettering } from './lettering.js';
import { bouquet, hsl, panel, ring, waves } from './ornaments.js';
import { printedDate, spell, weekdayName } from './wording.js';

export function northernFace(random, fonts, { number, drawDate }) {
  const hue = random.integer(0, 359);
  const blue = { font: random.pick(fonts.heavy), fill: hsl(220, 70, 35) };
  const pink = { font: random.pick(fonts.plain), fill: hsl(330, 70, 45) };
  const printed = `0${number}`;
  const words = spell(printed).map((word) => word.slice(0, 3).toUpperCase());
  const copy = (x) => [
    panel(x - 125, 335, 250, 80, '#fff', 14),
    lettering(printed, { ...pink, x, y: 365, height: 32, width: 205, spread: true }),
    lettering(words.join(' '), { ...pink, x, y: 398, height: 10, width: 210 }),
  ];
  const weekday = `MỞ THƯỞNG ${weekdayName(drawDate).toUpperCase()}`;
  return [
    panel(0, 0, 1000, 500, hsl(hue, 80, 90)),
    waves(random, 0, 500, hsl(hue, 60, 80)),
    bouquet(random, 500, 235),
    ring(130, 220, 55, blue.fill, 14, '#fff'),
    lettering('XỔ SỐ KIẾN THIẾT MIỀN BẮC', { ...blue, x: 500, y: 55, height: 30, width: 520 }),
    lettering('4 TỶ ĐỒNG', { ...blue, fill: '#d23', x: 500, y: 112, height: 36 }),
    [120, 880].map((x) => lettering('10.000đ', { ...pink, x, y: 75, height: 32, width: 160 })),
    lettering(`${random.integer(1, 20)}${random.pick(['CS', 'BP', 'QK'])}`, {
      ...pink,
      x: 860,
      y: 265,
      height: 30,
    }),
    random.chance(0.5) &&
      lettering('HÀ NỘI', { ...blue, fill: '#333', x: 860, y: 180, height: 28, turn: -9 }),
    copy(175),
    copy(825),
    lettering(weekday, { ...blue, x: 500, y: 355, height: 20, width: 290 }),
    lettering(printedDate(random, drawDate), { ...blue, x: 500, y: 395, height: 26, width: 290 }),
    lettering('Nhận KQXS Miền Bắc sớm nhất: Soạn XSTD gửi 8179', { ...pink, x: 500, y: 455, height: 15 }),
  ];
}
