// How tables and messages name a tier, in English and Vietnamese. Text here has no accents or capitals.

const NAMES = {
  DB: ['dac biet', 'dacbiet', 'db', 'special'],
  G1: ['1st', 'nhat', 'first', '1'],
  G2: ['2nd', 'nhi', 'hai', 'second', '2'],
  G3: ['3rd', 'ba', 'third', '3'],
  G4: ['4th', 'tu', 'bon', 'fourth', '4'],
  G5: ['5th', 'nam', 'fifth', '5'],
  G6: ['6th', 'sau', 'sixth', '6'],
  G7: ['7th', 'bay', 'seventh', '7'],
  G8: ['8th', 'tam', 'eighth', '8'],
};

const TIERS = new Map(Object.entries(NAMES).flatMap(([tier, names]) => names.map((name) => [name, tier])));

/** The source of a regular expression for a label such as "giai ba", "g.3" or "prize3"; it captures the name. */
export const TIER_LABEL = `(?:giai|prize|g)?[ .]*(${[...TIERS.keys()].join('|')})(?: prize)?(?![a-z\\d])`;

export const tierNamed = (name) => TIERS.get(name);

/** The numbers in text such as "59651 - 85173". A point does not separate: 59.651 is no two numbers. */
export const splitNumbers = (text) => text.split(/[\s,;|/\-–—]+/).filter(Boolean);

export const SERIES_CODES_LABEL =
  '(?:special ?codes?|series(?: codes?)?|(?:ma|k[iy] hieu)(?: (?:giai )?(?:db|dac biet))?)';

export const splitCodes = (text) => splitNumbers(text.toUpperCase());
