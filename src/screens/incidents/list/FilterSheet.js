import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { DateField, FormSheet, Row, SelectField, useAppForm } from '../../../components';

const NO_FILTERS = { clientId: null, siteId: null, status: null, fromDate: null, toDate: null };

const schema = object({
  toDate: string()
    .nullable()
    .test(
      'dateOrder',
      'incidents.filters.dateOrder',
      (toDate, { parent: { fromDate } }) => !toDate || !fromDate || fromDate <= toDate,
    ),
});

const toOption = ({ id, name }) => ({ value: id, label: name });

export function FilterSheet({ filters, choices: { clients, sites, statuses }, onApply, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { ...NO_FILTERS, ...filters },
    shouldConfirmDiscard: false,
    async onSubmit(values) {
      onApply(values);
      onClose();
    },
  });
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  const clientSites = sites.filter((site) => !clientId || site.client_id === clientId);

  return (
    <FormSheet
      form={form}
      title={t('incidents.filters.title')}
      submitLabel={t('incidents.filters.apply')}
      onClose={onClose}
    >
      <SelectField
        name="clientId"
        label={t('incidents.client')}
        options={[{ value: null, label: t('incidents.allClients') }, ...clients.map(toOption)]}
        onChange={() => form.setValue('siteId', null)}
      />
      <SelectField
        name="siteId"
        label={t('incidents.site')}
        options={[
          { value: null, label: t('incidents.filters.allSites') },
          ...clientSites.map(toOption),
        ]}
      />
      <SelectField
        name="status"
        label={t('incidents.status')}
        options={[
          { value: null, label: t('common.all') },
          ...statuses.map((value) => ({ value, label: t(`incidents.statuses.${value}`) })),
        ]}
      />
      <Row gap="md" align="flex-start">
        <DateField
          flex
          name="fromDate"
          label={t('incidents.filters.from')}
          placeholder={t('incidents.filters.anyDate')}
        />
        <DateField
          flex
          name="toDate"
          label={t('incidents.filters.to')}
          placeholder={t('incidents.filters.anyDate')}
        />
      </Row>
    </FormSheet>
  );
}
