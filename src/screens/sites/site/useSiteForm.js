import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCreateSiteMutation, useUpdateSiteMutation } from '../../../api/generated/endpoints';
import { useAppForm, useToast } from '../../../components';
import { siteSchema } from '../schemas';

function getDefaultValues(site, planners) {
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    lat: site?.lat ?? '',
    lng: site?.lng ?? '',
    // The server refuses a supervisor who has been deactivated since the last save.
    supervisor_ids: planners.map(({ id }) => id).filter((id) => site?.supervisor_ids.includes(id)),
    welfare_interval_min: site?.welfare_interval_min ?? '',
    required_licence_types: site?.required_licence_types ?? [],
  };
}

/** Edits `site`, or without one creates a site for `clientId` and opens it. */
export function useSiteForm({ site, clientId, planners }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();

  async function saveSite(values) {
    if (site) {
      await updateSite({ siteId: site.id, body: values }).unwrap();
      navigation.goBack();
    } else {
      const { id } = await createSite({ body: { ...values, client_id: clientId } }).unwrap();
      navigation.replace('SiteDetail', { siteId: id });
    }
    showToast(t('sites.site.saved'));
  }

  return useAppForm({
    schema: siteSchema,
    defaultValues: getDefaultValues(site, planners),
    onSubmit: saveSite,
  });
}
