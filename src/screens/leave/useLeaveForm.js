import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCreateLeaveRequestMutation } from '../../api/generated/endpoints';
import { useAppForm, useToast } from '../../components';
import { MAX_LENGTH, optionalText, requiredChoice } from '../../lib/validation';

const schema = object({
  type: requiredChoice(),
  from_date: requiredChoice(),
  to_date: requiredChoice(),
  reason: optionalText(MAX_LENGTH.description),
});

export function useLeaveForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createRequest] = useCreateLeaveRequestMutation();
  const form = useAppForm({
    schema,
    defaultValues: { type: 'vacation', from_date: '', to_date: '', reason: '' },
    async onSubmit(body) {
      await createRequest({ body }).unwrap();
      showToast(t('leave.form.sent'));
      navigation.goBack();
    },
  });
  const [fromDate, toDate] = useWatch({ control: form.control, name: ['from_date', 'to_date'] });

  return { form, fromDate, toDate };
}
