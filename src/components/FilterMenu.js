import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from './FilterChip';
import { SelectSheet } from './overlays/SelectSheet';

/**
 * A FilterChip that selects one of `options` in a sheet. The value `null` selects all.
 *
 * @param {{ title: string, icon?: string, options: { value: string, label: string }[],
 *   value?: string | null, onChange: (value: string | null) => void }} props
 */
export function FilterMenu({ title, icon, options, value = null, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasMenu
        icon={icon}
        label={options.find((option) => option.value === value)?.label ?? title}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={title}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
