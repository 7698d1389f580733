import { useTranslation } from 'react-i18next';
import { string } from 'yup';

import { TextField } from '../../components';
import { extractMailCode } from '../../lib/mailCodes';

export const codeRule = string().transform(extractMailCode).required('auth.enterCode');

export function CodeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      placeholder={t('auth.codePlaceholder')}
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
