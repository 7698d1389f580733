import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { hasStarted } from '../../../lib/schedule/shifts';

export function SiteFields({ sites, values }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { site_id: siteId, storedShift } = values;
  const query = usePagedQuery('listRoutes', { siteId }, { loadAll: true, skip: !siteId });
  const routes = query.currentData?.items ?? [];
  const isStoredSite = siteId === storedShift?.site_id;
  const onlyRouteId = routes.length === 1 ? routes[0].id : null;
  const defaultRouteId = isStoredSite ? storedShift.route_id : onlyRouteId;

  // A route belongs to one site, so choosing another site replaces it.
  useEffect(() => setValue('route_id', defaultRouteId), [setValue, siteId, defaultRouteId]);

  return (
    <>
      <SelectField
        name="site_id"
        label={t('schedule.site')}
        isDisabled={Boolean(storedShift) && hasStarted(storedShift)}
        options={sites
          .filter((site) => !site.archived || site.id === siteId)
          .map((site) => ({ value: site.id, label: site.name, description: site.client_name }))}
      />
      <SelectField
        name="route_id"
        label={t('schedule.form.route')}
        options={[
          { value: null, label: t('schedule.form.noRoute') },
          ...routes.map((route) => ({ value: route.id, label: route.name })),
        ]}
      />
    </>
  );
}
