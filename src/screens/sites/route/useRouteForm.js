import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useCreateRouteMutation,
  useArchiveRouteMutation,
  useUpdateRouteMutation,
} from '../../../api/generated/endpoints';
import { useAppForm, useConfirm, useRunAction, useToast } from '../../../components';
import { routeSchema } from '../schemas';

const DEFAULT_MAX_GAP_MIN = 15;

/** Edits `patrolRoute`, or without one creates a route at `site`. */
export function useRouteForm({ site, patrolRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const [createRoute] = useCreateRouteMutation();
  const [updateRoute] = useUpdateRouteMutation();
  const [archiveRoute] = useArchiveRouteMutation();

  async function saveRoute(values) {
    const request = patrolRoute
      ? updateRoute({ routeId: patrolRoute.id, body: values })
      : createRoute({ body: { ...values, site_id: site.id } });
    await request.unwrap();
    navigation.goBack();
    showToast(t('sites.route.saved'));
  }

  const form = useAppForm({
    schema: routeSchema,
    defaultValues: {
      name: patrolRoute?.name ?? '',
      checkpoint_ids: patrolRoute?.checkpoint_ids ?? [],
      max_gap_min: patrolRoute?.max_gap_min ?? DEFAULT_MAX_GAP_MIN,
      tour_interval_min: patrolRoute?.tour_interval_min ?? '',
    },
    onSubmit: saveRoute,
  });

  async function removeRoute() {
    const isConfirmed = await confirm({
      title: t('sites.deleteTitle', { name: patrolRoute.name }),
      message: t('sites.route.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Edits to a route that is being deleted need no question about discarding them.
    form.reset(form.getValues());
    const isDeleted = await runAction(() => archiveRoute({ routeId: patrolRoute.id }).unwrap(), {
      successMessage: t('sites.route.deleted'),
    });
    if (isDeleted) navigation.goBack();
  }

  return { form, removeRoute };
}
