import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, ListCard, ListItem, SelectSheet } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useOfflineSnapshot } from '../../../hooks/useOfflineSnapshot';
import { findNearbyCheckpoint } from '../../../lib/incidents';
import { joinDetails } from '../../../lib/text';
import { useReportableSites } from '../useReportableSites';

import { useReportPosition } from './useReportPosition';

function describePosition(position, checkpoints, t) {
  const checkpoint = findNearbyCheckpoint(position, checkpoints);
  return joinDetails(
    checkpoint ? t('incidents.form.near', { name: checkpoint.name }) : t('incidents.form.located'),
    position.accuracy_m && t('incidents.accuracy', { metres: Math.ceil(position.accuracy_m) }),
  );
}

/** Shows where and when the report is made, and lets the guard choose its site. */
export function LocationField() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'site_id' });
  const { data: snapshot } = useOfflineSnapshot();
  const { position, status } = useReportPosition();
  const sites = useReportableSites();
  const [isChoosing, setIsChoosing] = useState(false);
  const site = sites.find(({ id }) => id === field.value);
  const canChooseSite = !site || sites.length > 1;
  const positionText = position
    ? describePosition(position, snapshot?.checkpoints ?? [], t)
    : t(`incidents.form.positionStatuses.${status}`);

  function selectSite(siteId) {
    if (siteId !== field.value) setValue('shift_id', null);
    field.onChange(siteId);
  }

  return (
    <Field error={fieldState.error}>
      <ListCard>
        <ListItem
          icon="location-outline"
          tone={site && position ? 'success' : 'neutral'}
          title={site?.name ?? t('incidents.form.chooseSite')}
          titleColor={site ? 'text' : 'primary'}
          subtitle={joinDetails(positionText, formatTime(getValues('occurred_at')))}
          hasChevron={canChooseSite && !getValues('shift_id')}
          onPress={canChooseSite ? () => setIsChoosing(true) : undefined}
        />
      </ListCard>
      {isChoosing && (
        <SelectSheet
          title={t('incidents.site')}
          options={sites.map(({ id, name, address }) => ({
            value: id,
            label: name,
            description: address,
          }))}
          value={field.value}
          emptyMessage={t('incidents.form.noSites')}
          onChange={selectSite}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
