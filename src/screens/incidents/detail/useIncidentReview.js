import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { endpointsApi, useUpdateIncidentMutation } from '../../../api/generated/endpoints';
import { useConfirm, useRunAction, useToast } from '../../../components';

export function useIncidentReview(incident) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const [updateIncident] = useUpdateIncidentMutation();
  const incidentId = incident.id;

  async function saveChanges(body) {
    const savedIncident = await updateIncident({ incidentId, body }).unwrap();
    dispatch(endpointsApi.util.updateQueryData('getIncident', { incidentId }, () => savedIncident));
  }

  function changeStatus(status) {
    if (status === incident.status) return;
    runAction(() => saveChanges({ status }), {
      successMessage: t('incidents.review.statusSaved', {
        status: t(`incidents.statuses.${status}`),
      }),
      onUndo: () => saveChanges({ status: incident.status }),
    });
  }

  async function saveNote(values) {
    await saveChanges(values);
    showToast(t('common.saved'));
  }

  async function releaseDetails() {
    const isConfirmed = await confirm({
      title: t('incidents.review.releaseTitle'),
      message: t('incidents.review.releaseMessage', { client: incident.client_name }),
      confirmLabel: t('incidents.review.confirmRelease'),
    });
    if (!isConfirmed) return;
    await runAction(() => saveChanges({ released: true }), {
      successMessage: t('incidents.review.released'),
    });
  }

  async function withdrawRelease() {
    const isConfirmed = await confirm({
      title: t('incidents.review.withdrawTitle'),
      message: t('incidents.review.withdrawMessage'),
      confirmLabel: t('incidents.review.confirmWithdrawal'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => saveChanges({ released: false }), {
      successMessage: t('incidents.review.withdrawn'),
    });
  }

  return { changeStatus, saveNote, releaseDetails, withdrawRelease };
}
