const TIMES = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Ho_Chi_Minh',
  dateStyle: 'short',
  timeStyle: 'short',
});

export const dayFirst = (date) => date.split('-').reverse().join('/');

export const timeInVietnam = (instant) => TIMES.format(new Date(instant));

export const grouped = (number) => number.toLocaleString('vi-VN');

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const tierName = (tier) => (tier === 'DB' ? 'Special' : tier);

export const sentence = (text) => text.charAt(0).toUpperCase() + text.slice(1);
