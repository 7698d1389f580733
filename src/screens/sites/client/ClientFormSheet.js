import { useTranslation } from 'react-i18next';

import { useCreateClientMutation, useUpdateClientMutation } from '../../../api/generated/endpoints';
import { EmailField, FormSheet, TextField, useAppForm, useToast } from '../../../components';
import { clientSchema } from '../schemas';

/** Edits `client`, or without one creates a client and passes it to `onCreate`. */
export function ClientFormSheet({ client, onCreate, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();

  async function saveClient(body) {
    const request = client ? updateClient({ clientId: client.id, body }) : createClient({ body });
    const savedClient = await request.unwrap();
    onClose();
    showToast(t('sites.client.saved'));
    onCreate?.(savedClient);
  }

  const form = useAppForm({
    schema: clientSchema,
    defaultValues: { name: client?.name ?? '', contact_email: client?.contact_email ?? '' },
    onSubmit: saveClient,
  });

  return (
    <FormSheet
      form={form}
      title={client ? t('sites.client.edit') : t('sites.client.new')}
      submitLabel={t('sites.client.save')}
      onClose={onClose}
    >
      <TextField name="name" label={t('sites.client.name')} autoCapitalize="words" />
      <EmailField
        name="contact_email"
        label={t('sites.client.contactEmail')}
        hint={t('sites.client.contactEmailHint')}
        autoComplete="off"
      />
    </FormSheet>
  );
}
