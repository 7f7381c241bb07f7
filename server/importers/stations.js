import { findStation, foldAccents } from '../../rules/index.js';

const TITLE = /^(?:(?:ket qua|kq|xo so|kien thiet|xskt|xs|dai|tinh|thanh pho|tp)\b[ .]*)+/;

/** The station that text names, with or without a title such as "Xổ số" or "Tỉnh". */
export const stationNamed = (text) =>
  findStation(text) ?? findStation(foldAccents(text).trim().replace(TITLE, ''));

/** Northern tables often name the region, since the station follows from the date. */
export const namesTheNorth = (text) => /^(xsmb|mb|mien bac|north)$/.test(foldAccents(text));
