import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import { usePublishSiteInstructionsMutation } from '../../api/generated/endpoints';
import { useAppForm, useConfirm, useToast } from '../../components';
import { MAX_LENGTH, optionalPhone, requiredText } from '../../lib/validation';

const schema = object({
  text: requiredText(MAX_LENGTH.description),
  emergency_contacts: array(
    object({ name: requiredText(), phone: optionalPhone().required('common.validation.required') }),
  ),
});

/** `instruction` is the current version, which can change while the form is open. */
export function useInstructionsForm(siteId, instruction) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [publishInstructions] = usePublishSiteInstructionsMutation();
  const currentVersion = instruction?.version ?? 0;
  const [editedVersion] = useState(currentVersion);

  const form = useAppForm({
    schema,
    defaultValues: {
      text: instruction?.text ?? '',
      emergency_contacts: instruction?.emergency_contacts ?? [],
    },
    async onSubmit(values) {
      const body = { ...values, expected_version: currentVersion };
      await publishInstructions({ siteId, body }).unwrap();
      showToast(t('instructions.form.published'));
      navigation.goBack();
    },
  });

  function confirmReplacement() {
    return confirm({
      title: t('instructions.form.replaceTitle'),
      message: t('instructions.form.replaceMessage', { version: currentVersion }),
      confirmLabel: t('instructions.form.replace'),
      isDestructive: true,
    });
  }

  async function publishVersion() {
    if (currentVersion === editedVersion || (await confirmReplacement())) await form.submit();
  }

  return { form, publishVersion };
}
