import { MINUTE_MS } from '../../../lib/time';

// Events announce each change of the data. A shift's start or end, and midnight, have no event.
export const COVERAGE_POLLING = { pollingInterval: MINUTE_MS };
