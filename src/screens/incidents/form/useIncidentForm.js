import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useAppForm, useConfirm, useToast } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useDraft } from '../../../hooks/useDraft';
import { useDuty } from '../../../hooks/useDuty';
import { useOutbox } from '../../../hooks/useOutbox';
import { usePositionPayload } from '../../../hooks/usePositionPayload';
import { useServices } from '../../../hooks/useServices';
import { hasDraftContent, INCIDENT_DRAFT_KEY, INCIDENT_TYPE } from '../../../lib/incidents';
import { toTimestamp } from '../../../lib/time';
import { MAX_LENGTH, requiredChoice, requiredText } from '../../../lib/validation';

const schema = object({
  category: requiredChoice(),
  description: requiredText(MAX_LENGTH.description),
  site_id: requiredChoice(),
});

/** A report keeps the time of its start, also if it is finished later. */
function useEmptyReport({ shiftId, siteId }) {
  const { clock, crypto } = useServices();
  const { entry, snapshot } = useDuty();
  const getPositionPayload = usePositionPayload();
  const [report] = useState(() => {
    const shift = snapshot?.shifts.find(({ id }) => id === (shiftId ?? entry?.shift_id));
    const position = getPositionPayload();
    const soleSiteId = snapshot?.sites.length === 1 ? snapshot.sites[0].id : null;
    return {
      id: crypto.createUuid(),
      site_id: siteId ?? shift?.site_id ?? soleSiteId,
      shift_id: shiftId ?? shift?.id ?? null,
      occurred_at: toTimestamp(clock.getTime()),
      position: 'lat' in position ? position : null,
      category: null,
      severity: 2,
      description: '',
      photoPaths: [],
    };
  });
  return report;
}

/** Every change is saved as a draft, so leaving the screen needs no confirmation. */
export function useIncidentForm(params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files, haptics, crashReporter } = useServices();
  const { isOnline } = useConnection();
  const { append } = useOutbox();
  const { draft, saveDraft, clearDraft } = useDraft(INCIDENT_DRAFT_KEY);
  const showToast = useToast();
  const confirm = useConfirm();
  const emptyReport = useEmptyReport(params);
  const [restoredDraft] = useState(draft);
  const isClosedRef = useRef(false);

  function closeForm(photoPaths) {
    isClosedRef.current = true;
    clearDraft();
    navigation.goBack();
    Promise.all(photoPaths.map((path) => files.deleteFile(path))).catch(crashReporter.recordError);
  }

  async function sendReport({ id, position, photoPaths, ...fields }) {
    await append({
      id,
      type: INCIDENT_TYPE,
      payload: { ...fields, ...position },
      files: photoPaths.map((path, index) => ({
        uri: files.getUri(path),
        name: `photo-${index + 1}.jpg`,
        mimeType: 'image/jpeg',
      })),
    });
    haptics.vibrate('success');
    showToast(isOnline ? t('incidents.form.saved') : t('incidents.form.savedOffline'));
    closeForm(photoPaths);
  }

  const form = useAppForm({
    schema,
    defaultValues: restoredDraft ?? emptyReport,
    onSubmit: sendReport,
    shouldConfirmDiscard: false,
  });
  const { subscribe, getValues } = form;

  useEffect(() => {
    function storeDraft() {
      if (isClosedRef.current) return;
      // The store freezes what it is given, and the form changes its values in place.
      const values = JSON.parse(JSON.stringify(getValues()));
      if (hasDraftContent(values)) saveDraft(values);
      else clearDraft();
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [subscribe, getValues, saveDraft, clearDraft]);

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('incidents.form.discardTitle'),
      message: t('incidents.form.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) closeForm(getValues('photoPaths'));
  }

  return { form, restoredDraft, hasDraft: Boolean(draft), discardDraft };
}
