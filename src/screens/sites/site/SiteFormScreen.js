import { useTranslation } from 'react-i18next';

import { useGetSiteQuery } from '../../../api/generated/endpoints';
import {
  Avatar,
  Form,
  FormLoader,
  NumberField,
  Screen,
  SelectField,
  SubmitButton,
  TextField,
} from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { combineQueries } from '../combineQueries';
import { LocationField } from '../LocationField';

import { LicenceTypesField } from './LicenceTypesField';
import { usePlanners } from './usePlanners';
import { useSiteForm } from './useSiteForm';

function SiteForm({ title, clientId, site, companySites, planners }) {
  const { t } = useTranslation();
  const form = useSiteForm({ site, clientId, planners });
  const supervisorOptions = planners.map((planner) => ({
    value: planner.id,
    label: planner.full_name,
    description: t(`common.roles.${planner.role}`),
    leading: <Avatar name={planner.full_name} />,
  }));

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('sites.site.save')} />}>
      <Form form={form}>
        <TextField name="name" label={t('sites.site.name')} autoCapitalize="words" />
        <TextField name="address" label={t('sites.site.address')} autoComplete="street-address" />
        <LocationField icon="business" center={companySites.items[0]} />
        <SelectField
          name="supervisor_ids"
          label={t('sites.site.supervisors')}
          placeholder={t('sites.site.anySupervisor')}
          hint={t('sites.site.supervisorsHint')}
          options={supervisorOptions}
          isMultiple
        />
        <NumberField
          name="welfare_interval_min"
          label={t('sites.site.welfareInterval')}
          placeholder={t('sites.off')}
          hint={t('sites.site.welfareHint')}
        />
        <LicenceTypesField
          name="required_licence_types"
          knownTypes={companySites.items.flatMap((other) => other.required_licence_types)}
        />
      </Form>
    </Screen>
  );
}

export function SiteFormScreen({ route }) {
  const { siteId, clientId } = route.params;
  const { t } = useTranslation();
  const siteQuery = useGetSiteQuery({ siteId }, { skip: !siteId });
  const query = combineQueries({
    site: siteId && siteQuery,
    companySites: usePagedQuery('listSites', { archived: false }, { loadAll: true }),
    planners: usePlanners(),
  });
  const title = siteId ? t('sites.site.edit') : t('sites.site.new');

  return (
    <FormLoader title={title} query={query}>
      {(data) => <SiteForm title={title} clientId={clientId} {...data} />}
    </FormLoader>
  );
}
