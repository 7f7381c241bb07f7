/** Lower case without accents, so that "Cần Thơ" and "CAN THO" compare equal. */
export const foldAccents = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    // Đ is a letter of its own to Unicode, and old keyboards type the look-alike Ð.
    .replace(/[đð]/g, 'd');

/** Keeps only digits. NFKC first, so that full-width digits survive a paste. */
export const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '');
