import { View } from 'react-native';

import { useTheme } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { getToneColor } from './toneColors';

const ICON_SIZES = { sm: 'sm', md: 'md', lg: 'xl', xl: 'xxl' };
const TEXT_VARIANTS = { sm: 'label', md: 'subhead', lg: 'title', xl: 'display' };

/**
 * An icon, or a short text such as a number, on a pastel tile.
 *
 * @param {{ icon?: string, text?: string | number, tone?: import('../theme/themes').Tone,
 *   size?: 'sm' | 'md' | 'lg' | 'xl', isRound?: boolean }} props
 */
export function IconTile({ icon, text, tone = 'primary', size = 'md', isRound = false }) {
  const theme = useTheme();
  const squareRadius = size === 'lg' ? theme.radius.button : theme.radius.tile;
  const tileStyle = {
    width: theme.size.tile[size],
    height: theme.size.tile[size],
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isRound ? theme.radius.pill : squareRadius,
    backgroundColor: theme.tones[tone].background,
  };
  return (
    <View aria-hidden style={tileStyle}>
      {icon ? (
        <Icon name={icon} size={ICON_SIZES[size]} color={getToneColor(tone)} />
      ) : (
        <Text
          variant={TEXT_VARIANTS[size]}
          weight="bold"
          color={getToneColor(tone)}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
