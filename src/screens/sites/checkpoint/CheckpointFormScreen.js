import { useTranslation } from 'react-i18next';

import { useGetCheckpointQuery, useGetSiteQuery } from '../../../api/generated/endpoints';
import { Form, FormLoader, Screen, SubmitButton, TextField } from '../../../components';
import { combineQueries } from '../combineQueries';
import { LocationField } from '../LocationField';

import { useCheckpointForm } from './useCheckpointForm';

function CheckpointForm({ title, site, checkpoint }) {
  const { t } = useTranslation();
  const form = useCheckpointForm({ site, checkpoint });

  return (
    <Screen
      title={title}
      eyebrow={site.name}
      footer={<SubmitButton form={form} label={t('sites.checkpoint.save')} />}
    >
      <Form form={form}>
        <TextField name="name" label={t('sites.checkpoint.name')} />
        <LocationField icon="flag" center={site} />
        <TextField
          name="instruction"
          label={t('sites.checkpoint.instruction')}
          hint={t('sites.checkpoint.instructionHint')}
          multiline
        />
      </Form>
    </Screen>
  );
}

export function CheckpointFormScreen({ route }) {
  const { siteId, checkpointId } = route.params;
  const { t } = useTranslation();
  const checkpointQuery = useGetCheckpointQuery({ checkpointId }, { skip: !checkpointId });
  const query = combineQueries({
    site: useGetSiteQuery({ siteId }),
    checkpoint: checkpointId && checkpointQuery,
  });
  const title = checkpointId ? t('sites.checkpoint.edit') : t('sites.checkpoint.new');

  return (
    <FormLoader title={title} query={query}>
      {(data) => <CheckpointForm title={title} {...data} />}
    </FormLoader>
  );
}
