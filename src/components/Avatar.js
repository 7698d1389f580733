import { getInitials } from '../lib/text';

import { IconTile } from './IconTile';

const TONES = ['primary', 'success', 'accent'];

function selectTone(name) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

/**
 * A person's initials, in a colour that is stable for the name.
 *
 * @param {{ name: string, size?: 'sm' | 'md' | 'lg' | 'xl', tone?: string }} props
 */
export function Avatar({ name, size, tone = selectTone(name) }) {
  return <IconTile text={getInitials(name)} tone={tone} size={size} isRound />;
}
