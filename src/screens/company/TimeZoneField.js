import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../lib/text';

export function TimeZoneField() {
  const { t } = useTranslation();
  const selectedName = useWatch({ name: 'timezone' });
  const { items: timeZones } = usePagedQuery('listTimeZones');
  const options = timeZones.map(({ name, city, country }) => ({
    value: name,
    label: city,
    description: joinDetails(country, name),
  }));
  // A phone can report an alias, such as Asia/Calcutta, which the list leaves out.
  if (!timeZones.some(({ name }) => name === selectedName)) {
    options.unshift({ value: selectedName, label: selectedName });
  }

  return (
    <SelectField
      name="timezone"
      label={t('company.timeZone')}
      hint={t('company.timeZoneHint')}
      options={options}
    />
  );
}
