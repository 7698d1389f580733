import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  useCreateLicenceMutation,
  useDeleteLicenceMutation,
  useUpdateLicenceMutation,
} from '../../../api/generated/endpoints';
import { useAppForm, useRunAction, useToast } from '../../../components';
import { requiredChoice, requiredText } from '../../../lib/validation';

const schema = object({
  type: requiredText(),
  number: requiredText(),
  expiry_date: requiredChoice(),
});

/** `licence` is empty for a new one. */
export function useLicenceForm({ userId, licence, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const [createLicence] = useCreateLicenceMutation();
  const [updateLicence] = useUpdateLicenceMutation();
  const [deleteLicence] = useDeleteLicenceMutation();
  const { id: licenceId, type = '', number = '', expiry_date = '' } = licence;
  const defaultValues = { type, number, expiry_date };

  const form = useAppForm({
    schema,
    defaultValues,
    async onSubmit(body) {
      const request = licenceId
        ? updateLicence({ licenceId, body })
        : createLicence({ userId, body });
      await request.unwrap();
      onClose();
      showToast(t('common.saved'));
    },
  });

  async function removeLicence() {
    const isRemoved = await runAction(() => deleteLicence({ licenceId }).unwrap(), {
      successMessage: t('staffing.licences.removed'),
      onUndo: () => createLicence({ userId, body: defaultValues }).unwrap(),
    });
    if (isRemoved) onClose();
  }

  return { form, removeLicence };
}
