import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { endpointsApi, useConfirmShiftMutation } from '../../api/generated/endpoints';
import { Button, Card, Stack, Text, useRunAction } from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { isNewToGuard } from './ChangePill';

/** Shows what changed since the guard last confirmed the shift. */
export function ShiftChangeCard({ shift }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const runAction = useRunAction();
  const dispatch = useDispatch();
  const [confirmShift] = useConfirmShiftMutation();
  const isNew = isNewToGuard(shift);
  const changedFields = isNew ? [] : shift.changed_fields;

  const valueFormatters = {
    start_at: (values) => formatDateTime(values.start_at),
    end_at: (values) => formatDateTime(values.end_at),
    site_id: (values) => values.site_name,
    route_id: (values) => values.route_name ?? t('shifts.change.none'),
    notes: (values) => values.notes || t('shifts.change.none'),
  };

  async function confirmChange() {
    const body = { expected_updated_at: shift.updated_at };
    await runAction(() => confirmShift({ shiftId: shift.id, body }).unwrap(), {
      successMessage: t('shifts.change.confirmed'),
    });
    dispatch(endpointsApi.util.invalidateTags(['offline-snapshot']));
  }

  return (
    <Card variant="highlight">
      <Text role="heading" variant="headline">
        {isNew ? t('shifts.change.newTitle') : t('shifts.change.title')}
      </Text>
      {Object.entries(valueFormatters)
        .filter(([field]) => changedFields.includes(field))
        .map(([field, formatValue]) => (
          <Stack key={field} gap="none">
            <Text variant="caption" color="muted">
              {t(`shifts.change.fields.${field}`)}
            </Text>
            <Text>
              <Text color="muted" isStruck>
                {formatValue(shift.previous)}
              </Text>
              {' → '}
              <Text weight="semibold">{formatValue(shift)}</Text>
            </Text>
          </Stack>
        ))}
      <Button icon="checkmark" label={t('shifts.change.confirm')} onPress={confirmChange} />
    </Card>
  );
}
