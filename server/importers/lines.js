export const splitLines = (text) => text.split(/\r\n|\r|\n/);
