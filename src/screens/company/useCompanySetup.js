import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUpdateCompanyMutation } from '../../api/generated/endpoints';
import { useAppForm } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useServices } from '../../hooks/useServices';
import { requiredChoice, requiredText } from '../../lib/validation';

const schema = object({ name: requiredText(), timezone: requiredChoice() });

export function useCompanySetup() {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { localization } = useServices();
  const company = useCompany();
  const [updateCompany] = useUpdateCompanyMutation();

  return useAppForm({
    schema,
    defaultValues: { name: company.name, timezone: localization.getTimeZone() },
    shouldConfirmDiscard: false,
    async onSubmit(values) {
      await updateCompany({ body: { ...values, language: i18n.language } }).unwrap();
      navigation.navigate('Clients');
    },
  });
}
