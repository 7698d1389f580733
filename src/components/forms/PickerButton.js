import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { createInputStyles } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Looks like an input, and opens a picker. It is announced as `<label>: <text>`. */
export function PickerButton({ label, text, placeholder, icon, isInvalid, isDisabled, onPress }) {
  const { t } = useTranslation();
  const inputStyles = useStyles(createInputStyles);
  const styles = useStyles(createStyles);
  const shownText = text || (placeholder ?? t('common.choose'));

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={`${label}: ${shownText}`}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[inputStyles.box, isInvalid && inputStyles.invalidBox]}
    >
      <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
        {shownText}
      </Text>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}

const createStyles = ({ spacing }) => ({
  text: { flex: 1, paddingVertical: spacing.sm },
});
