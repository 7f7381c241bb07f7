import { getStation } from '../../../rules/index.js';
import { FONTS } from './tickets/lettering.js';
import { northernFace } from './tickets/northernFace.js';
import { lay, photograph } from './tickets/photograph.js';
import { createRandom } from './tickets/random.js';
import { southernFace } from './tickets/southernFace.js';

/** The SVG parts of an invented ticket; the seed chooses its layout, fonts and colours. */
export function ticketFace({ number, stationId, drawDate, seed = 1, fonts = FONTS }) {
  const station = getStation(stationId);
  const face = station.region === 'N' ? northernFace : southernFace;
  return face(createRandom(seed), fonts, { number, station, drawDate });
}

/** A JPEG of an invented ticket on a table, the same on any machine. */
export async function renderTicket({ seed = 1, ...ticket }) {
  const random = createRandom(-seed);
  const pose = {
    x: random.integer(770, 830),
    y: random.integer(520, 680),
    scale: random.between(1, 1.4),
    turn: random.between(-5, 5),
    skew: random.between(-3, 3),
  };
  return photograph(random, lay(ticketFace({ ...ticket, seed }), pose));
}
