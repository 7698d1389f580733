import { useTranslation } from 'react-i18next';

import {
  Banner,
  Form,
  IconButton,
  Screen,
  SegmentedField,
  SubmitButton,
  TextField,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { SEVERITIES } from '../../../lib/incidents';

import { CategoryField } from './CategoryField';
import { LocationField } from './LocationField';
import { PhotosField } from './PhotosField';
import { useIncidentForm } from './useIncidentForm';

export function IncidentFormScreen({ route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { form, restoredDraft, hasDraft, discardDraft } = useIncidentForm(route.params ?? {});

  return (
    <Screen
      isModal
      title={t('incidents.report')}
      actions={
        hasDraft && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('incidents.form.discard')}
            onPress={discardDraft}
          />
        )
      }
      footer={<SubmitButton form={form} label={t('incidents.form.send')} />}
    >
      {restoredDraft && (
        <Banner
          icon="create-outline"
          message={t('incidents.form.restored')}
          detail={formatDateTime(restoredDraft.occurred_at)}
        />
      )}
      <Form form={form}>
        <CategoryField />
        <SegmentedField
          name="severity"
          label={t('incidents.severity')}
          options={SEVERITIES.map((value) => ({
            value,
            label: t(`incidents.severities.${value}`),
          }))}
        />
        <TextField
          multiline
          name="description"
          label={t('incidents.description')}
          placeholder={t('incidents.form.descriptionPlaceholder')}
        />
        <PhotosField />
        <LocationField />
      </Form>
    </Screen>
  );
}
