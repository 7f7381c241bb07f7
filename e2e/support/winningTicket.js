// A ticket, and the draw in which it wins G8.
import { draw, WEDNESDAY } from '../../server/test/support/draws.js';

export const TICKET = { number: '123456', stationId: 'can-tho', drawDate: WEDNESDAY };
export const CAN_THO = draw('can-tho', WEDNESDAY, { G8: ['56'], DB: ['987001'] });
