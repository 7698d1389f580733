import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useCreateReportMutation } from '../../../api/generated/endpoints';
import { useAppForm } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { addDaysToDate, DAYS_PER_WEEK, fromLocalDateTime } from '../../../lib/time';
import { requiredChoice } from '../../../lib/validation';

import { useReportActions } from './useReportActions';

const schema = object({ site_id: requiredChoice() });

export function useReportRequest({ siteId, onDone }) {
  const { timeZone, getToday } = useFormat();
  const { openReport } = useReportActions();
  const [createReport] = useCreateReportMutation();

  function getRange(values) {
    return {
      range_start: fromLocalDateTime(values.range_start, values.startTime, timeZone),
      range_end: fromLocalDateTime(values.range_end, values.endTime, timeZone),
    };
  }

  const form = useAppForm({
    schema,
    shouldConfirmDiscard: false,
    // The dates have the API's names, so that the server's errors appear beside them.
    defaultValues: {
      site_id: siteId ?? null,
      period: 'lastNight',
      range_start: addDaysToDate(getToday(), -DAYS_PER_WEEK),
      startTime: '00:00',
      range_end: getToday(),
      endTime: '00:00',
    },
    async onSubmit(values) {
      const range = values.period === 'lastNight' ? {} : getRange(values);
      const report = await createReport({ body: { site_id: values.site_id, ...range } }).unwrap();
      onDone();
      await openReport(report);
    },
  });

  return { form, period: useWatch({ control: form.control, name: 'period' }) };
}
