// An issuer is a Southern or Central station's id, or NORTH: Northern tickets name no station.
import { drawsOn, STATIONS, stationsOn } from '../../../rules/index.js';

export const NORTH = 'north';

export const ISSUERS = [
  ...STATIONS.filter(({ region }) => region !== 'N'),
  {
    id: NORTH,
    name: 'Miền Bắc',
    aliases: ['Thủ Đô'],
    smsCodes: ['XSMB', 'XSTD'],
    drawDays: [0, 1, 2, 3, 4, 5, 6],
  },
];

export const issuerDrawsOn = (id, date) =>
  id === NORTH ? stationsOn('N', date).length > 0 : drawsOn(id, date);

/** Whether a ticket of one could pass for the other's, since the date would fit both. */
export const shareADay = (a, b) => a.id !== b.id && a.drawDays.some((day) => b.drawDays.includes(day));
