import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { boolean, number, object } from 'yup';

import { useUpdateCompanyMutation } from '../../api/generated/endpoints';
import { useAppForm, useToast } from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { optionalPhone, requiredChoice, requiredNumber, requiredText } from '../../lib/validation';

const schema = object({
  name: requiredText(),
  timezone: requiredChoice(),
  language: requiredChoice(),
  control_room_phone: optionalPhone(),
  late_check_in_minutes: requiredNumber({ min: 1, max: 240 }),
  first_weekday: number().required(),
  weekly_hour_limit: requiredNumber({ min: 1, max: 168, isInteger: false }),
  minimum_rest_hours: requiredNumber({ min: 0, max: 24, isInteger: false }),
  breaks_paid: boolean().required(),
  open_shifts_need_approval: boolean().required(),
});

export function useCompanySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const company = useCompany();
  const [updateCompany] = useUpdateCompanyMutation();

  return useAppForm({
    schema,
    defaultValues: schema.cast(company, { stripUnknown: true }),
    async onSubmit(body) {
      await updateCompany({ body }).unwrap();
      showToast(t('company.saved'));
      navigation.goBack();
    },
  });
}
