import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormat } from '../../hooks/useFormat';
import { SECOND_MS } from '../../lib/time';

const NO_BREAK_SPACE = '\u00A0';

/** The age of `instant`, for use inside a Text. Its ticking renders no parent again. */
export function AgeText({ instant }) {
  const { formatAge } = useFormat();
  return formatAge(instant, useCurrentTime(5 * SECOND_MS)).replaceAll(' ', NO_BREAK_SPACE);
}
