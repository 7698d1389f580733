import { Text } from '../../../components';

import { MAX_FONT_SCALE } from './boardContext';

/** One line of text that fits the board's fixed row heights. */
export function BoardText(props) {
  return (
    <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
  );
}
