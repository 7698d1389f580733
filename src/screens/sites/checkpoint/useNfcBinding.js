import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateCheckpointMutation } from '../../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../../components';
import { useServices } from '../../../hooks/useServices';

export function useNfcBinding(checkpoint) {
  const { t } = useTranslation();
  const { nfc, haptics } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const [updateCheckpoint] = useUpdateCheckpointMutation();
  const [isReading, setIsReading] = useState(false);
  const [failureMessage, setFailureMessage] = useState(null);

  useEffect(() => () => void nfc.cancelRead(), [nfc]);

  function saveUid(uid) {
    return updateCheckpoint({ checkpointId: checkpoint.id, body: { nfc_uid: uid } }).unwrap();
  }

  async function offerSettings() {
    const shouldOpen = await confirm({
      title: t('sites.nfc.disabledTitle'),
      message: t('sites.nfc.disabledMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpen) await nfc.openSettings();
  }

  function showFailure(message) {
    haptics.vibrate('error');
    setFailureMessage(message);
  }

  async function readUid() {
    setIsReading(true);
    try {
      return await nfc.readTagUid(t('sites.nfc.prompt'));
    } catch {
      showFailure(t('sites.nfc.readFailed'));
      return null;
    } finally {
      setIsReading(false);
    }
  }

  async function bindTag() {
    setFailureMessage(null);
    const status = await nfc.getStatus();
    if (status === 'unsupported') return setFailureMessage(t('sites.nfc.unsupported'));
    if (status === 'disabled') return offerSettings();

    const uid = await readUid();
    if (!uid) return;
    try {
      await saveUid(uid);
      haptics.vibrate('success');
      showToast(t('sites.nfc.saved'));
    } catch (error) {
      showFailure(error.message);
    }
  }

  function removeTag() {
    return runAction(() => saveUid(null), {
      successMessage: t('sites.nfc.removed'),
      onUndo: () => saveUid(checkpoint.nfc_uid),
    });
  }

  return { isReading, failureMessage, bindTag, removeTag, cancelRead: () => nfc.cancelRead() };
}
