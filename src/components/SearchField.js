import { useTranslation } from 'react-i18next';

import { useTheme } from '../theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** @param {{ value: string, onChange: (text: string) => void, label?: string }} props */
export function SearchField({ value, onChange, label }) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const searchLabel = label ?? t('common.search');
  return (
    <Input
      role="searchbox"
      label={searchLabel}
      placeholder={searchLabel}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={{ minHeight: size.minTouchTarget + 2 }}
      leading={<Icon name="search" color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
