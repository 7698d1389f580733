import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ActionSheet, FormSheet, SelectField, TextField, useAppForm } from '../../components';
import { removeExtension } from '../../lib/documents';
import { requiredChoice, requiredText } from '../../lib/validation';

const renameSchema = object({ title: requiredText() });
const uploadSchema = renameSchema.shape({ client_id: requiredChoice() });

export function DocumentMenu({ title, onShare, onRename, onRemove, onClose }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={title}
      actions={[
        { label: t('common.share'), icon: 'share-outline', onPress: onShare },
        { label: t('documents.rename'), icon: 'create-outline', onPress: onRename },
        {
          label: t('common.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onRemove,
        },
      ]}
      onClose={onClose}
    />
  );
}

export function RenameSheet({ title, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: renameSchema,
    defaultValues: { title },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('documents.rename')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField autoFocus name="title" label={t('documents.titleField')} />
    </FormSheet>
  );
}

/** Asks for the client too, unless `clientId` is given. */
export function UploadSheet({ file, clientId, clients, onUpload, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: uploadSchema,
    defaultValues: { title: removeExtension(file.name), client_id: clientId ?? null },
    async onSubmit(fields) {
      onClose();
      onUpload({ file, fields });
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('documents.upload.action')}
      subtitle={file.name}
      submitLabel={t('documents.upload.submit')}
      onClose={onClose}
    >
      {!clientId && (
        <SelectField
          name="client_id"
          label={t('documents.client')}
          options={clients.map(({ id, name }) => ({ value: id, label: name }))}
          emptyMessage={t('documents.upload.noClients')}
        />
      )}
      <TextField name="title" label={t('documents.titleField')} hint={t('documents.upload.hint')} />
    </FormSheet>
  );
}
