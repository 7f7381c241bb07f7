// Redraws docs/sample-ticket.jpg: node server/test/support/tickets/writeSpecimen.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { FONTS, lettering } from './lettering.js';
import { bouquet, flower, panel, repeat, ring, waves } from './ornaments.js';
import { lay, photograph } from './photograph.js';
import { createRandom } from './random.js';
import { spell } from './wording.js';

const NUMBER = '123456';
const [RED, BLUE, GREEN] = ['#c8102e', '#1b2f7e', '#17683a'];
const [SANS, , SLAB] = FONTS.heavy;

const random = createRandom(4);
const write = (words, fill, x, y, height, more) =>
  lettering(words, { font: SANS, fill, x, y, height, ...more });

const face = [
  panel(0, 0, 1000, 500, '#fff3c4'),
  waves(random, 86, 268, '#f4d98a'),
  panel(0, 0, 1000, 84, RED),
  write('XỔ SỐ KIẾN THIẾT ĐỒNG NAI', '#fff', 385, 49, 33),
  panel(790, 15, 190, 56, '#ffd83d', 28),
  write('10.000đ', RED, 885, 44, 28),
  ring(135, 170, 58, GREEN, 8, '#fff'),
  flower(135, 170, 42, 350),
  write('ĐỒNG NAI', GREEN, 135, 260, 21),
  write('Soạn XSDN gửi 997', BLUE, 135, 302, 14),
  bouquet(random, 460, 180),
  write('VÉ MẪU - SPECIMEN', RED, 470, 302, 24, { outline: '#fff' }),
  write(NUMBER, RED, 830, 140, 30, { width: 220, spread: true }),
  write('30-12-2026', BLUE, 830, 215, 32),
  write('Giải đặc biệt 2 tỷ đồng', GREEN, 830, 285, 16),
  panel(0, 345, 1000, 155, '#fff'),
  waves(random, 345, 125, '#f8d9dc'),
  write('Mở ngày Thứ Tư', BLUE, 180, 385, 21),
  write('30-12-2026', BLUE, 180, 432, 30),
  repeat(6, (index) => write(NUMBER[index], RED, 460 + index * 86, 402, 76, { font: SLAB })),
  repeat(6, (index) => write(spell(NUMBER)[index], BLUE, 460 + index * 86, 459, 12)),
  panel(0, 474, 1000, 26, RED),
  write('Không có giá trị dự thưởng - Not a real ticket', '#fff', 500, 487, 11),
];

await sharp(await photograph(random, lay(face, { scale: 1.4, turn: -2 })))
  .extract({ left: 0, top: 150, width: 1600, height: 900 })
  .resize(1200)
  .jpeg({ quality: 78, mozjpeg: true })
  .toFile(fileURLToPath(new URL('../../../../docs/sample-ticket.jpg', import.meta.url)));
