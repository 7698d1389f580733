import { useTranslation } from 'react-i18next';

import { Avatar, Banner, IconTile, SelectField, Stack } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { findConflict } from '../../../lib/schedule/conflicts';
import { hasStarted } from '../../../lib/schedule/shifts';
import { useDescribeConflict } from '../useDescribeConflict';

export function GuardField({ schedule, shift, times, findings }) {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const describeConflict = useDescribeConflict();

  function createOption(guard) {
    const assignment = { id: shift?.id, guard_id: guard.id, ...times };
    const conflict = findConflict(assignment, schedule, timeZone);
    return {
      value: guard.id,
      label: guard.full_name,
      description: conflict ? describeConflict(conflict, guard) : undefined,
      leading: <Avatar name={guard.full_name} tone={conflict ? 'danger' : undefined} />,
    };
  }

  const openOption = {
    value: null,
    label: t('schedule.form.noGuard'),
    leading: <IconTile icon="person-add-outline" tone="warning" isRound />,
  };
  const guards = schedule.guards.filter((guard) => guard.active || guard.id === shift?.guard_id);
  return (
    <Stack gap="sm">
      <SelectField
        name="guard_id"
        label={t('schedule.guard')}
        isDisabled={Boolean(shift) && hasStarted(shift)}
        options={[openOption, ...guards.map(createOption)]}
      />
      {findings.conflict && <Banner tone="danger" message={findings.conflict.message} />}
      {findings.warnings.map(({ message }) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
    </Stack>
  );
}
