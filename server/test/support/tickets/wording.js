import { formatDate, weekdayOf } from '../../../../rules/index.js';

const DIGIT_WORDS = ['Không', 'Một', 'Hai', 'Ba', 'Bốn', 'Năm', 'Sáu', 'Bảy', 'Tám', 'Chín'];
const WEEKDAYS = ['Chủ Nhật', 'Thứ Hai', 'Thứ Ba', 'Thứ Tư', 'Thứ Năm', 'Thứ Sáu', 'Thứ Bảy'];
const DATE_PATTERNS = ['DD-MM-YYYY', 'DD-MM-YYYY', 'DD-M-YYYY', 'D - M - YYYY', 'DD/MM/YYYY', 'DD.MM.YYYY'];

export const spell = (number) => [...number].map((digit) => DIGIT_WORDS[digit]);

export const weekdayName = (date) => WEEKDAYS[weekdayOf(date)];

export const printedDate = (random, date) => formatDate(date, random.pick(DATE_PATTERNS));

export const printedName = (random, { name, aliases }) =>
  random.pick([name, ...aliases.filter((alias) => !alias.endsWith('City'))]);

export const printersLine = (random) =>
  random.pick([
    'In tại XN In Tài Chính TP.HCM',
    'In tại Công ty CP In Tổng hợp CẦN THƠ',
    'In tại CTy In Số 4',
  ]);

export const artworkCaption = (random, date) =>
  random.pick([
    'Chúc mừng ngày Phụ nữ Việt Nam 20/10',
    `Kỷ niệm 30/4/1975 - 30/4/${date.slice(0, 4)}`,
    'Chợ nổi Cái Răng - Cần Thơ',
    'Lễ hội hoa Đà Lạt',
    'Ích nước - Lợi nhà',
    `Mừng Xuân ${date.slice(0, 4)}`,
  ]);
