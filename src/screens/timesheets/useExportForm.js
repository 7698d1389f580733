import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useAppForm } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { requiredChoice } from '../../lib/validation';

import { useShareTimesheet } from './useShareTimesheet';

const schema = object({
  from_date: requiredChoice(),
  to_date: requiredChoice(),
  client_id: string().nullable(),
  site_id: string().nullable(),
  guard_id: string().nullable(),
  format: requiredChoice(),
  table: requiredChoice(),
});

export function useExportForm({ range, guardId = null, onClose }) {
  const { t } = useTranslation();
  const shareTimesheet = useShareTimesheet();
  const queryOptions = { loadAll: true, skip: guardId !== null };
  const clients = usePagedQuery('listClients', {}, queryOptions).items;
  const sites = usePagedQuery('listSites', {}, queryOptions).items;
  const guards = usePagedQuery('listUsers', { role: 'guard' }, queryOptions).items;
  const form = useAppForm({
    schema,
    shouldConfirmDiscard: false,
    defaultValues: {
      from_date: range.fromDate,
      to_date: range.toDate,
      client_id: null,
      site_id: null,
      guard_id: guardId,
      format: 'xlsx',
      table: 'entries',
    },
    async onSubmit(values) {
      await shareTimesheet(values);
      onClose();
    },
  });
  const [format, clientId] = useWatch({ control: form.control, name: ['format', 'client_id'] });

  const createOptions = (rows) => [
    { value: null, label: t('common.all') },
    ...rows.map((row) => ({ value: row.id, label: row.name ?? row.full_name })),
  ];

  return {
    form,
    format,
    clientOptions: createOptions(clients),
    siteOptions: createOptions(sites.filter((site) => !clientId || site.client_id === clientId)),
    guardOptions: createOptions(guards),
    clearSite: () => form.setValue('site_id', null),
  };
}
