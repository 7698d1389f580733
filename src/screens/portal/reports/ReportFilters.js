import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip, FilterChipRow, SelectSheet } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { addDaysToDate } from '../../../lib/time';

/** @param {{ filters: { siteId?: string, date?: string } }} props */
export function ReportFilters({ filters, siteOptions, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatRelativeDate, getToday } = useFormat();
  const [openPicker, setOpenPicker] = useState(null);
  const { siteId, date } = filters;
  const options = [{ value: undefined, label: t('portal.reports.allSites') }, ...siteOptions];
  const closePicker = () => setOpenPicker(null);

  function selectDate(selectedDate) {
    closePicker();
    onChange({ siteId, date: selectedDate });
  }

  return (
    <>
      <FilterChipRow>
        <FilterChip
          hasMenu
          icon="business-outline"
          label={(options.find((option) => option.value === siteId) ?? options[0]).label}
          isSelected={Boolean(siteId)}
          onPress={() => setOpenPicker('site')}
        />
        <FilterChip
          hasMenu={!date}
          icon={date ? 'close' : 'calendar-outline'}
          label={date ? formatRelativeDate(date) : t('portal.reports.anyDate')}
          isSelected={Boolean(date)}
          onPress={() => (date ? onChange({ siteId }) : setOpenPicker('date'))}
        />
      </FilterChipRow>
      {openPicker === 'site' && (
        <SelectSheet
          title={t('portal.reports.site')}
          options={options}
          value={siteId}
          onChange={(selectedId) => onChange({ siteId: selectedId, date })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DateTimePicker
          mode="date"
          label={t('portal.reports.date')}
          value={addDaysToDate(getToday(), -1)}
          onConfirm={selectDate}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
