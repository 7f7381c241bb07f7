// The Check screen's state. Pure.
import { isTrustedReading, isValidTicket, TICKET_FIELDS } from '../../../../rules';
import { changeDraft, EMPTY_DRAFT } from '../../components/ticket/draft';

export const INITIAL_STATE = {
  draft: EMPTY_DRAFT,
  photo: null,
  // null, or { step: 'sending' | 'reading' | 'read' | 'failed' | 'denied', failure }
  scan: null,
  // What the user has changed since choosing the photo, which a reading must leave alone.
  typed: {},
  doubtful: [],
  showProblems: false,
  // Set while the draft is being checked; an edit clears it. A new id starts a new request.
  check: null,
  checksMade: 0,
};

function startCheck(state, today, options) {
  if (!isValidTicket(state.draft, today)) return { ...state, showProblems: true };
  const id = state.checksMade + 1;
  return { ...state, doubtful: [], check: { id, ...options }, checksMade: id };
}

function takeReading(state, reading, today) {
  const { number, stationId, drawDate, region = EMPTY_DRAFT.region } = reading;
  const read = changeDraft({ ...EMPTY_DRAFT, region }, { number, stationId, drawDate });
  const isUntouched = Object.keys(state.typed).length === 0;
  // Once the user has typed, the reading only fills what is still empty.
  const emptyFields = TICKET_FIELDS.filter((field) => !state.draft[field] && !(field in state.typed));
  const keepsRegion = 'region' in state.typed && read.region !== state.draft.region;
  const filled = emptyFields.filter((field) => read[field] && !(keepsRegion && field === 'stationId'));
  const draft = isUntouched
    ? read
    : changeDraft(state.draft, Object.fromEntries(filled.map((field) => [field, read[field]])));

  const isTrusted = isTrustedReading(reading, today);
  const unsure = isTrusted || reading.doubtful.length > 0 ? reading.doubtful : TICKET_FIELDS;
  const next = {
    ...state,
    draft,
    scan: { step: 'read' },
    doubtful: unsure.filter((field) => emptyFields.includes(field)),
  };
  return isUntouched && isTrusted ? startCheck(next, today) : next;
}

export function checkReducer(state, action) {
  const restarted = { ...INITIAL_STATE, checksMade: state.checksMade };
  switch (action.type) {
    case 'edited': {
      const draft = changeDraft(state.draft, action.change);
      const doubtful = state.doubtful.filter((field) => !(field in action.change));
      return { ...state, draft, doubtful, typed: { ...state.typed, ...action.change }, check: null };
    }
    case 'submitted':
      return startCheck(state, action.today, { saveAtOnce: action.saveAtOnce });
    case 'sampleAccepted':
      return { ...state, check: { ...state.check, trySample: true } };
    case 'restarted':
      return { ...restarted, draft: action.draft };
    case 'photoChosen':
      return { ...restarted, scan: { step: 'sending' } };
    case 'photoPrepared':
      return { ...state, photo: action.photo };
    case 'scanMoved':
      return { ...state, scan: action.scan };
    case 'photoRead':
      return takeReading(state, action.reading, action.today);
    default:
      throw new Error(`Unknown action ${action.type}`);
  }
}
