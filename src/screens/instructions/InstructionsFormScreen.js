import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetSiteInstructionsQuery } from '../../api/generated/endpoints';
import {
  Button,
  Card,
  Form,
  PhoneField,
  QueryState,
  Screen,
  Section,
  SubmitButton,
  TextField,
} from '../../components';

import { useInstructionsForm } from './useInstructionsForm';

const MAX_CONTACT_COUNT = 10;

function ContactFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'emergency_contacts' });
  return (
    <Section title={t('instructions.contacts')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            name={`emergency_contacts.${index}.name`}
            label={t('instructions.form.name')}
          />
          <PhoneField
            name={`emergency_contacts.${index}.phone`}
            label={t('instructions.form.phone')}
            autoComplete="off"
          />
          <Button
            size="small"
            variant="danger"
            label={t('common.remove')}
            accessibilityLabel={t('instructions.form.removeContact', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('instructions.form.addContact')}
          onPress={() => append({ name: '', phone: '' })}
        />
      )}
    </Section>
  );
}

function InstructionsForm({ siteId, overview }) {
  const { t } = useTranslation();
  const { form, publishVersion } = useInstructionsForm(siteId, overview.instruction);
  return (
    <Screen
      isModal
      title={t('instructions.title')}
      eyebrow={overview.site_name}
      footer={
        <SubmitButton form={form} label={t('instructions.form.publish')} onPress={publishVersion} />
      }
    >
      <Form form={form}>
        <TextField
          multiline
          numberOfLines={10}
          name="text"
          label={t('instructions.form.text')}
          hint={t('instructions.form.textHint')}
        />
        <ContactFields />
      </Form>
    </Screen>
  );
}

export function InstructionsFormScreen({ route }) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const query = useGetSiteInstructionsQuery({ siteId });
  return query.data ? (
    <InstructionsForm siteId={siteId} overview={query.data} />
  ) : (
    <Screen isModal title={t('instructions.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
