import { useTranslation } from 'react-i18next';

import { DateRangeFields, FormSheet, Row, SegmentedField, SelectField } from '../../components';

import { useExportForm } from './useExportForm';

const FORMATS = ['xlsx', 'csv'];
const TABLES = ['entries', 'guard_totals', 'site_totals'];

/**
 * @param {{ range: { fromDate: string, toDate: string }, guardId?: string,
 *   onClose: () => void }} props With `guardId`, the sheet has no filters.
 */
export function ExportSheet(props) {
  const { t } = useTranslation();
  const { form, format, clientOptions, siteOptions, guardOptions, clearSite } =
    useExportForm(props);

  return (
    <FormSheet
      form={form}
      title={t('timesheets.export.title')}
      submitLabel={t('timesheets.export.submit')}
      onClose={props.onClose}
    >
      <DateRangeFields />
      {!props.guardId && (
        <>
          <Row align="flex-start">
            <SelectField
              flex
              name="client_id"
              label={t('timesheets.export.client')}
              options={clientOptions}
              onChange={clearSite}
            />
            <SelectField
              flex
              name="site_id"
              label={t('timesheets.export.site')}
              options={siteOptions}
            />
          </Row>
          <SelectField name="guard_id" label={t('common.roles.guard')} options={guardOptions} />
        </>
      )}
      <SegmentedField
        name="format"
        label={t('timesheets.export.format')}
        hint={t(`timesheets.export.hints.${format}`)}
        options={FORMATS.map((value) => ({
          value,
          label: t(`timesheets.export.formats.${value}`),
        }))}
      />
      {format === 'csv' && (
        <SegmentedField
          name="table"
          label={t('timesheets.export.table')}
          options={TABLES.map((value) => ({
            value,
            label: t(`timesheets.export.tables.${value}`),
          }))}
        />
      )}
    </FormSheet>
  );
}
