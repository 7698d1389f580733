import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useDeleteCheckpointMutation,
  useGetCheckpointQuery,
  useGetSiteQuery,
  useUpdateCheckpointMutation,
} from '../../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { combineQueries } from '../combineQueries';

export function useCheckpointDetail({ siteId, checkpointId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [updateCheckpoint] = useUpdateCheckpointMutation();
  const [deleteCheckpoint] = useDeleteCheckpointMutation();
  const query = combineQueries({
    checkpoint: useGetCheckpointQuery({ checkpointId }),
    site: useGetSiteQuery({ siteId }),
    routes: usePagedQuery('listRoutes', { siteId }, { loadAll: true }),
  });
  const { checkpoint, site, routes } = query.data ?? {};
  const routeNames = (routes?.items ?? [])
    .filter((route) => route.checkpoint_ids.includes(checkpointId))
    .map((route) => route.name);
  const isOnRoute = routeNames.length > 0;

  function reactivateCheckpoint() {
    return runAction(() => updateCheckpoint({ checkpointId, body: { active: true } }).unwrap(), {
      successMessage: t('sites.checkpoint.reactivated'),
    });
  }

  function confirmRemoval() {
    const { name } = checkpoint;
    const texts = isOnRoute
      ? {
          title: t('sites.checkpoint.deactivateTitle', { name }),
          message: t('sites.checkpoint.deactivateMessage', { routes: routeNames.join(', ') }),
          confirmLabel: t('sites.checkpoint.deactivate'),
        }
      : {
          title: t('sites.deleteTitle', { name }),
          message: t('sites.checkpoint.deleteMessage'),
          confirmLabel: t('common.delete'),
        };
    return confirm({ ...texts, isDestructive: true });
  }

  async function removeCheckpoint() {
    if (!(await confirmRemoval())) return;
    const isRemoved = await runAction(() => deleteCheckpoint({ checkpointId }).unwrap(), {
      successMessage: isOnRoute ? t('sites.checkpoint.deactivated') : t('sites.checkpoint.removed'),
    });
    if (isRemoved) navigation.goBack();
  }

  return { query, checkpoint, site, reactivateCheckpoint, removeCheckpoint };
}
