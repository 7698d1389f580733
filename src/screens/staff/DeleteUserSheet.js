import { useTranslation } from 'react-i18next';

import { useDeleteUserMutation } from '../../api/generated/endpoints';
import { Button, Sheet, useConfirm, useRunAction } from '../../components';
import { useShareTimesheet } from '../timesheets/useShareTimesheet';

import { DeletionEffects } from './DeletionEffects';

/** States what deletion removes and keeps, and offers the timesheet export first. */
export function DeleteUserSheet({ user, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const shareTimesheet = useShareTimesheet();
  const [deleteUser] = useDeleteUserMutation();
  const name = user.full_name;

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('staff.deletion.confirmTitle', { name }),
      message: t('staff.deletion.confirmMessage'),
      confirmLabel: t('staff.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() => deleteUser({ userId: user.id }).unwrap(), {
      successMessage: t('staff.deletion.done'),
    });
    if (isDeleted) onClose();
  }

  return (
    <Sheet
      title={t('staff.deletion.action')}
      subtitle={name}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('staff.deletion.submit')}
          onPress={confirmAndDelete}
        />
      }
    >
      <DeletionEffects />
      {user.role !== 'client' && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('staff.deletion.exportTimesheet')}
          onPress={() => runAction(() => shareTimesheet({ guard_id: user.id }))}
        />
      )}
    </Sheet>
  );
}
