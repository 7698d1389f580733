import { array, object, string } from 'yup';

import { useAppForm } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import {
  findTimeProblem,
  getChangedTimes,
  NO_TIMES,
  toEntryTimes,
  toFormValues,
} from '../../lib/entryTimes';
import { MAX_LENGTH, requiredChoice, requiredText } from '../../lib/validation';

function createSchema({ entry, isChangeRequired, resolveTimes, clock }) {
  const isOpen = entry?.check_out_at === null;

  function checkTimes(values, { createError }) {
    const times = resolveTimes({ ...values, breaks: [] });
    const isUnchanged =
      times.check_in_at === entry?.check_in_at && times.check_out_at === entry?.check_out_at;
    const problem =
      isChangeRequired && isUnchanged ? 'unchanged' : findTimeProblem(times, clock.getTime());
    const path = times.check_out_at ? 'check_out_time' : 'check_in_time';
    return !problem || createError({ path, message: `timesheets.form.problems.${problem}` });
  }

  return object({
    check_in_date: requiredChoice(),
    check_in_time: requiredChoice(),
    check_out_date: requiredChoice(),
    check_out_time: isOpen ? string() : requiredChoice(),
    breaks: array(object({ start_time: requiredChoice(), end_time: requiredChoice() })),
    reason: requiredText(MAX_LENGTH.description),
  }).test(checkTimes);
}

/**
 * The form behind an admin's edit and a guard's correction request.
 *
 * @param {object} options
 * @param {object} [options.entry] Without it, the form starts from the times of `shift`.
 * @param {{ start_at: string, end_at: string }} options.shift
 * @param {boolean} [options.isChangeRequired]
 * @param {(changes: object, reason: string) => Promise<void>} options.onSubmit `changes` holds
 *   those of `check_in_at`, `check_out_at` and `breaks` that differ from the entry.
 */
export function useEntryTimesForm({ entry, shift, isChangeRequired = false, onSubmit }) {
  const { timeZone } = useFormat();
  const { clock } = useServices();
  // The breaks of an open entry still belong to the guard's phone.
  const breaks = entry?.check_out_at ? entry.breaks : [];
  const initialTimes = entry
    ? { check_in_at: entry.check_in_at, check_out_at: entry.check_out_at, breaks }
    : { check_in_at: shift.start_at, check_out_at: shift.end_at, breaks };
  const resolveTimes = (values) => toEntryTimes(values, initialTimes, timeZone);

  return useAppForm({
    schema: createSchema({ entry, isChangeRequired, resolveTimes, clock }),
    defaultValues: { ...toFormValues(initialTimes, shift.end_at, timeZone), reason: '' },
    onSubmit: (values) =>
      onSubmit(
        getChangedTimes(resolveTimes(values), entry ? initialTimes : NO_TIMES),
        values.reason,
      ),
  });
}
