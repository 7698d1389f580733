import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUpdateCompanyMutation } from '../../api/generated/endpoints';
import { useAppForm } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useServices } from '../../hooks/useServices';
import { requiredChoice, requiredText } from '../../lib/validation';

const schema = object({ name: requiredText(), timezone: requiredChoice() });

/** Saving completes the setup, and the root navigator then replaces this screen. */
export function useCompanySetup() {
  const { i18n } = useTranslation();
  const { localization } = useServices();
  const company = useCompany();
  const [updateCompany] = useUpdateCompanyMutation();

  return useAppForm({
    schema,
    defaultValues: { name: company.name, timezone: localization.getTimeZone() },
    shouldConfirmDiscard: false,
    onSubmit: (values) => updateCompany({ body: { ...values, language: i18n.language } }).unwrap(),
  });
}
