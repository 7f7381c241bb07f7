import { REGIONS, stationsOn } from '../../rules/index.js';

/** One result for each station that draws on `date`: the `stored` one, or else a pending one. */
export const scheduledResults = (stored, date, regions = REGIONS) =>
  regions
    .flatMap((region) => stationsOn(region, date))
    .map(
      ({ id }) =>
        stored.find((result) => result.stationId === id && result.date === date) ?? {
          stationId: id,
          date,
          status: 'pending',
          prizes: [],
          updatedAt: null,
        },
    );
