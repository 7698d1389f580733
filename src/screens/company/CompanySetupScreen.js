import { useTranslation } from 'react-i18next';

import { Button, Form, Intro, Screen, SubmitButton, TextField } from '../../components';
import { useSession } from '../../hooks/useSession';

import { TimeZoneField } from './TimeZoneField';
import { useCompanySetup } from './useCompanySetup';

export function CompanySetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useCompanySetup();

  return (
    <Screen
      hasLargeHeader
      eyebrow={t('company.setup.eyebrow')}
      title={t('company.setup.title')}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <Intro
        icon="business-outline"
        title={t('company.setup.heading')}
        message={t('company.setup.message')}
      />
      <Form form={form}>
        <TextField
          name="name"
          label={t('company.name')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <TimeZoneField />
      </Form>
      <Button variant="plain" label={t('settings.signOut.action')} onPress={signOut} />
    </Screen>
  );
}
