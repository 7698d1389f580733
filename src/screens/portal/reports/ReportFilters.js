import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip, FilterChipRow, FilterMenu } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useServices';
import { addDaysToDate } from '../../../lib/time';

/** @param {{ filters: { siteId?: string, date?: string } }} props */
export function ReportFilters({ filters, siteOptions, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatRelativeDate, getToday } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { siteId, date } = filters;
  const closePicker = () => setIsPickerOpen(false);

  function selectDate(selectedDate) {
    closePicker();
    onChange({ siteId, date: selectedDate });
  }

  return (
    <>
      <FilterChipRow>
        <FilterMenu
          icon="business-outline"
          title={t('portal.reports.site')}
          options={siteOptions}
          value={siteId}
          onChange={(selectedId) => onChange({ siteId: selectedId ?? undefined, date })}
        />
        <FilterChip
          hasMenu={!date}
          icon={date ? 'close' : 'calendar-outline'}
          label={date ? formatRelativeDate(date) : t('portal.reports.date')}
          isSelected={Boolean(date)}
          onPress={() => (date ? onChange({ siteId }) : setIsPickerOpen(true))}
        />
      </FilterChipRow>
      {isPickerOpen && (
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
