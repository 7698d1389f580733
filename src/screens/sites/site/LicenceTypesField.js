import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, IconButton, Input, ListCard, SwitchItem } from '../../../components';
import { MAX_LENGTH } from '../../../lib/validation';
import { MAX_LICENCE_TYPE_COUNT } from '../schemas';

/** Offers `knownTypes`, which other sites use, so that one licence is not spelled in two ways. */
export function LicenceTypesField({ name, knownTypes }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [newType, setNewType] = useState('');
  const offeredTypes = [...new Set([...knownTypes, ...field.value])];

  function setRequired(type, isRequired) {
    const otherTypes = field.value.filter((otherType) => otherType !== type);
    field.onChange(isRequired ? [...otherTypes, type] : otherTypes);
  }

  function addNewType() {
    const type = newType.trim();
    const knownType = offeredTypes.find((other) => other.toLowerCase() === type.toLowerCase());
    if (type) setRequired(knownType ?? type, true);
    setNewType('');
  }

  return (
    <Field
      label={t('sites.site.licences')}
      hint={t('sites.site.licencesHint')}
      error={fieldState.error}
    >
      {offeredTypes.length > 0 && (
        <ListCard>
          {offeredTypes.map((type) => (
            <SwitchItem
              key={type}
              title={type}
              value={field.value.includes(type)}
              onChange={(isRequired) => setRequired(type, isRequired)}
            />
          ))}
        </ListCard>
      )}
      {field.value.length < MAX_LICENCE_TYPE_COUNT && (
        <Input
          label={t('sites.site.newLicence')}
          placeholder={t('sites.site.newLicence')}
          value={newType}
          maxLength={MAX_LENGTH.name}
          returnKeyType="done"
          onChangeText={setNewType}
          onSubmitEditing={addNewType}
          onBlur={addNewType}
          trailing={
            <IconButton variant="plain" icon="add" label={t('common.add')} onPress={addNewType} />
          }
        />
      )}
    </Field>
  );
}
