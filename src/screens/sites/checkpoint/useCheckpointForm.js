import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useCreateCheckpointMutation,
  useUpdateCheckpointMutation,
} from '../../../api/generated/endpoints';
import { useAppForm, useToast } from '../../../components';
import { checkpointSchema } from '../schemas';

/** Edits `checkpoint`, or without one creates a checkpoint and opens it for binding a tag. */
export function useCheckpointForm({ site, checkpoint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createCheckpoint] = useCreateCheckpointMutation();
  const [updateCheckpoint] = useUpdateCheckpointMutation();

  async function saveCheckpoint(values) {
    if (checkpoint) {
      await updateCheckpoint({ checkpointId: checkpoint.id, body: values }).unwrap();
      navigation.goBack();
    } else {
      const { id } = await createCheckpoint({ body: { ...values, site_id: site.id } }).unwrap();
      navigation.replace('CheckpointDetail', { siteId: site.id, checkpointId: id, isNew: true });
    }
    showToast(t('sites.checkpoint.saved'));
  }

  const { lat, lng } = checkpoint ?? site;
  return useAppForm({
    schema: checkpointSchema,
    defaultValues: {
      name: checkpoint?.name ?? '',
      instruction: checkpoint?.instruction ?? '',
      lat,
      lng,
    },
    onSubmit: saveCheckpoint,
  });
}
