import { useTranslation } from 'react-i18next';

import { useGetRouteQuery, useGetSiteQuery } from '../../../api/generated/endpoints';
import {
  Button,
  Form,
  FormLoader,
  NumberField,
  Screen,
  SubmitButton,
  TextField,
} from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { combineQueries } from '../combineQueries';

import { CheckpointOrderField } from './CheckpointOrderField';
import { useRouteForm } from './useRouteForm';

function RouteForm({ title, site, patrolRoute, checkpoints }) {
  const { t } = useTranslation();
  const { form, removeRoute } = useRouteForm({ site, patrolRoute });

  return (
    <Screen
      title={title}
      eyebrow={site.name}
      footer={<SubmitButton form={form} label={t('sites.route.save')} />}
    >
      <Form form={form}>
        <TextField name="name" label={t('sites.route.name')} />
        <CheckpointOrderField name="checkpoint_ids" checkpoints={checkpoints.items} />
        <NumberField
          name="max_gap_min"
          label={t('sites.route.maxGap')}
          hint={t('sites.route.maxGapHint')}
        />
        <NumberField
          name="tour_interval_min"
          label={t('sites.route.interval')}
          placeholder={t('sites.off')}
          hint={t('sites.route.intervalHint')}
        />
        {patrolRoute && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('sites.route.delete')}
            onPress={removeRoute}
          />
        )}
      </Form>
    </Screen>
  );
}

export function RouteFormScreen({ route }) {
  const { siteId, routeId } = route.params;
  const { t } = useTranslation();
  const routeQuery = useGetRouteQuery({ routeId }, { skip: !routeId });
  const query = combineQueries({
    site: useGetSiteQuery({ siteId }),
    patrolRoute: routeId && routeQuery,
    checkpoints: usePagedQuery('listCheckpoints', { siteId }, { loadAll: true }),
  });
  const title = routeId ? t('sites.route.edit') : t('sites.route.new');

  return (
    <FormLoader title={title} query={query}>
      {(data) => <RouteForm title={title} {...data} />}
    </FormLoader>
  );
}
