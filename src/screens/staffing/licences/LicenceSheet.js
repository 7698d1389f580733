import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  Field,
  FilterChip,
  FormSheet,
  Row,
  TextField,
} from '../../../components';

import { useLicenceForm } from './useLicenceForm';

/** A licence counts for a site only if its type is spelled as the site spells it. */
function RequiredTypes({ types }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'type' });
  return (
    <Field label={t('staffing.licences.requiredTypes')}>
      <Row wrap>
        {types.map((type) => (
          <FilterChip
            key={type}
            label={type}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function LicenceSheet({ userId, licence, requiredTypes, onClose }) {
  const { t } = useTranslation();
  const { form, removeLicence } = useLicenceForm({ userId, licence, onClose });
  return (
    <FormSheet
      form={form}
      title={licence.id ? t('staffing.licences.edit') : t('staffing.licences.add')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {requiredTypes.length > 0 && <RequiredTypes types={requiredTypes} />}
      <TextField name="type" label={t('staffing.licences.type')} />
      <TextField
        name="number"
        label={t('staffing.licences.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField name="expiry_date" label={t('staffing.licences.expiryDate')} />
      {licence.id && (
        <Button
          variant="danger"
          size="small"
          label={t('staffing.licences.remove')}
          onPress={removeLicence}
        />
      )}
    </FormSheet>
  );
}
