import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormSheet,
  Row,
  SegmentedField,
  SelectField,
  TimeField,
} from '../../../components';

import { useReportRequest } from './useReportRequest';

const PERIODS = ['lastNight', 'otherPeriod'];

export function ReportRequestSheet({ siteId, siteOptions, onClose }) {
  const { t } = useTranslation();
  const onlySiteId = siteOptions.length === 1 ? siteOptions[0].value : null;
  const { form, period } = useReportRequest({ siteId: siteId ?? onlySiteId, onDone: onClose });

  return (
    <FormSheet
      form={form}
      title={t('portal.request.title')}
      subtitle={t('portal.request.subtitle')}
      submitLabel={t('portal.request.submit')}
      onClose={onClose}
    >
      <SelectField
        name="site_id"
        label={t('portal.reports.site')}
        options={siteOptions}
        emptyMessage={t('portal.request.noSites')}
      />
      <SegmentedField
        name="period"
        label={t('portal.request.period')}
        options={PERIODS.map((value) => ({ value, label: t(`portal.request.${value}`) }))}
        hint={t(`portal.request.${period}Hint`)}
      />
      {period === 'otherPeriod' && (
        <>
          <Row gap="md" align="flex-start">
            <DateField flex name="range_start" label={t('portal.request.startDate')} />
            <TimeField flex name="startTime" label={t('portal.request.startTime')} />
          </Row>
          <Row gap="md" align="flex-start">
            <DateField flex name="range_end" label={t('portal.request.endDate')} />
            <TimeField flex name="endTime" label={t('portal.request.endTime')} />
          </Row>
        </>
      )}
    </FormSheet>
  );
}
