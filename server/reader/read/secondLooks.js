// Which lines deserve another look when a field is in doubt, and how.
import { overlap } from '../boxes.js';
import { hintsAtName } from '../interpret/names.js';
import { mayBeNumber } from '../interpret/numbers.js';
import { countDigitWords } from '../interpret/spelledNumbers.js';

// A lead that has shown nothing of its field after this many views is given up.
const PATIENCE = 2;

/** For each field: the kinds of sighting that serve it, whether a line may hold it, and the views to try, likeliest to help first. */
const SECOND_LOOKS = {
  number: {
    kinds: ['numbers'],
    isLead: (line) => mayBeNumber(line) || line.numbers.length > 0 || countDigitWords(line) >= 3,
    views: [
      { along: 0.6, stretch: 0.75, tone: 'green' },
      { along: 0.3, across: -0.1, stretch: 1.25, isUpright: true },
      { along: 0.4, across: -0.04, stretch: 0.9, tone: 'redInk', isUpright: true },
      { along: 0.4, across: 0.15, stretch: 0.6 },
      { along: 0.9, across: -0.08, stretch: 0.9, tone: 'blue' },
    ],
  },
  drawDate: {
    kinds: ['dates', 'weekdays'],
    isLead: (line) =>
      line.dates.length > 0 ||
      line.weekdays.length > 0 ||
      /[-/.]20\d|\d[-/]\d\d?[-/]|20[0-3]\d$|NGAY|M.?NGA/.test(line.text),
    views: [
      { along: 0.6, across: -0.06, stretch: 1.5 },
      { along: 0.4, across: 0.06, stretch: 1.2, tone: 'green', isUpright: true },
      { along: 1.5, across: -0.12, stretch: 2 },
      { along: 0.4, across: -0.06, stretch: 1.6, tone: 'red' },
      { along: 0.4, across: -0.06, stretch: 1.3, tone: 'blue' },
    ],
  },
  stationId: {
    kinds: ['issuers'],
    isLead: (line) => line.issuers.length > 0 || hintsAtName(line) || /XS|THIET|SOAN/.test(line.text),
    views: [
      { along: 0.6, across: -0.06, stretch: 1.35 },
      { along: 0.4, across: 0.08, stretch: 1.1, tone: 'green', isUpright: true },
      { along: 3, across: -0.1, stretch: 1.6 },
      { along: 1.2, across: 0.15, stretch: 1.7, tone: 'green' },
    ],
  },
};

/** Reads the leads of each field that is still wanted through its first `depth` views. */
export async function lookAgain(transcript, depth = Infinity) {
  for (const [field, { kinds, isLead, views }] of Object.entries(SECOND_LOOKS)) {
    const leads = transcript.lines.filter((line) => !line.view && isLead(line));
    const isFruitful = (box) =>
      transcript.lines.some(
        (line) => kinds.some((kind) => line[kind].length > 0) && overlap(line.box, box) > 0.7,
      );
    for (const [tried, view] of views.slice(0, depth).entries()) {
      for (const { box } of leads) {
        if (transcript.wants(field) && (tried < PATIENCE || isFruitful(box)))
          await transcript.read(box, view);
      }
    }
  }
}
