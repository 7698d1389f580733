import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '../../lib/text';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListCard } from '../lists/ListCard';
import { ListItem } from '../lists/ListItem';
import { VirtualList } from '../lists/VirtualList';
import { SearchField } from '../SearchField';
import { EmptyState } from '../states/EmptyState';
import { NoResults } from '../states/NoResults';

import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

/**
 * @typedef {{ value: unknown, label: string, description?: string, leading?: React.ReactNode,
 *   isDisabled?: boolean }} Option
 */

function SearchableOptions({ options, renderOption }) {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} />
      <VirtualList
        items={options.filter((option) =>
          matchesSearch(searchText, option.label, option.description),
        )}
        getKey={(option) => option.value}
        renderItem={renderOption}
        empty={<NoResults />}
      />
    </>
  );
}

/**
 * A Sheet of options, searchable when there are many. Also takes the props of Sheet.
 *
 * @param {{ options: Option[], value: unknown, onChange: (value: unknown) => void,
 *   isMultiple?: boolean, emptyMessage?: string }} props With `isMultiple`, `value` is an array.
 */
export function SelectSheet({
  options,
  value,
  onChange,
  isMultiple = false,
  emptyMessage,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(optionValue, isSelected) {
    if (isMultiple) {
      onChange(
        isSelected ? value.filter((other) => other !== optionValue) : [...value, optionValue],
      );
    } else {
      sheetProps.onClose();
      onChange(optionValue);
    }
  }

  function renderOption(option) {
    const isSelected = isMultiple ? value.includes(option.value) : option.value === value;
    return (
      <ListItem
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        isDisabled={option.isDisabled}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size="lg"
            color={isSelected ? 'primary' : 'muted'}
          />
        }
        onPress={() => selectOption(option.value, isSelected)}
      />
    );
  }

  return (
    <Sheet
      isScrollable={!isSearchable}
      footer={isMultiple && <Button label={t('common.done')} onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      {isSearchable && <SearchableOptions options={options} renderOption={renderOption} />}
      {!isSearchable && options.length > 0 && <ListCard>{options.map(renderOption)}</ListCard>}
      {options.length === 0 && (
        <EmptyState icon="list-outline" title={t('common.noOptions')} message={emptyMessage} />
      )}
    </Sheet>
  );
}
