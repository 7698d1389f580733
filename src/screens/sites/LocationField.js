import { useTranslation } from 'react-i18next';

import { Button, Field, MapCard, MapPin, Row, Stack, TextField } from '../../components';
import { useServices } from '../../hooks/useServices';

import { useLocationField } from './useLocationField';

const MAP_HEIGHT = 200;
// The decimal keypad of iOS has no minus sign.
const COORDINATE_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  flex: true,
};

/** Sets the form's `lat` and `lng` from the map, the current position or typed coordinates. */
export function LocationField({ icon, center }) {
  const { t } = useTranslation();
  const { maps } = useServices();
  const { pin, setPin, pinCurrentPosition } = useLocationField();
  const marker = { id: 'pin', label: t('sites.location.pin'), children: <MapPin icon={icon} /> };

  return (
    <Stack>
      <Field
        label={t('sites.location.label')}
        hint={maps.isAvailable ? t('sites.location.mapHint') : t('sites.location.noMapHint')}
      >
        <MapCard
          height={MAP_HEIGHT}
          markers={pin ? [{ ...marker, ...pin }] : []}
          center={center}
          onPress={setPin}
        />
        <Button
          variant="secondary"
          size="small"
          icon="locate-outline"
          label={t('sites.location.useCurrent')}
          onPress={pinCurrentPosition}
        />
      </Field>
      <Row align="flex-start" gap="md">
        <TextField name="lat" label={t('sites.location.latitude')} {...COORDINATE_PROPS} />
        <TextField name="lng" label={t('sites.location.longitude')} {...COORDINATE_PROPS} />
      </Row>
    </Stack>
  );
}
