import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Form,
  QueryState,
  Screen,
  SubmitButton,
  TextField,
} from '../../../components';
import { BulkResultSheet } from '../BulkResultSheet';
import { NoSitesState } from '../NoSitesState';

import { GuardField } from './GuardField';
import { RepeatFields } from './RepeatFields';
import { SiteFields } from './SiteFields';
import { StoredShiftSections } from './StoredShiftSections';
import { TimeFields } from './TimeFields';
import { useShiftForm } from './useShiftForm';

function SaveButtons({ form, shift }) {
  const { t } = useTranslation();

  function submitAs(status) {
    form.setValue('status', status);
    return form.submit();
  }

  if (shift && shift.status !== 'draft') {
    const label = shift.status === 'cancelled' ? t('schedule.form.restore') : t('common.save');
    return <SubmitButton form={form} label={label} />;
  }
  return (
    <>
      <SubmitButton
        form={form}
        label={t('schedule.form.publish')}
        onPress={() => submitAs('published')}
      />
      <Button
        variant="plain"
        size="small"
        label={t('schedule.form.saveDraft')}
        onPress={() => submitAs('draft')}
      />
    </>
  );
}

export function ShiftEditor({ shift, initialValues, reloadShift }) {
  const { t } = useTranslation();
  const { form, values, times, scheduleQuery, findings, isStale, bulkResult } = useShiftForm({
    shift,
    initialValues,
    reloadShift,
  });
  const hasSites = scheduleQuery.data?.sites.length > 0;

  function renderFields(schedule) {
    const fields = (
      <>
        <SiteFields sites={schedule.sites} values={values} />
        <TimeFields values={values} times={times} />
        <GuardField schedule={schedule} shift={shift} times={times} findings={findings} />
        <TextField name="notes" label={t('schedule.form.notes')} multiline />
        <RepeatFields values={values} />
      </>
    );
    return (
      <Form form={form}>
        {isStale && <Banner tone="warning" message={t('schedule.form.stale')} />}
        {shift ? (
          <StoredShiftSections
            shift={shift}
            guard={schedule.guards.find(({ id }) => id === shift.guard_id)}
            form={form}
            onResult={bulkResult.reportResult}
          >
            {fields}
          </StoredShiftSections>
        ) : (
          fields
        )}
      </Form>
    );
  }

  return (
    <Screen
      title={shift ? t('schedule.form.editTitle') : t('schedule.newShift')}
      footer={hasSites && <SaveButtons form={form} shift={shift} />}
    >
      <QueryState query={{ ...scheduleQuery, currentData: scheduleQuery.data }}>
        {(schedule) => (hasSites ? renderFields(schedule) : <NoSitesState />)}
      </QueryState>
      {bulkResult.result && (
        <BulkResultSheet result={bulkResult.result} onClose={bulkResult.dismissResult} />
      )}
    </Screen>
  );
}
