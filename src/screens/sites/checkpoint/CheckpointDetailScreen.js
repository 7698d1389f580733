import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, QueryState, Screen } from '../../../components';

import { NfcTagCard } from './NfcTagCard';
import { QrCodeCard } from './QrCodeCard';
import { useCheckpointDetail } from './useCheckpointDetail';

export function CheckpointDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, checkpoint, site, reactivateCheckpoint, removeCheckpoint } = useCheckpointDetail(
    route.params,
  );
  const { siteId, checkpointId, isNew } = route.params;

  function renderFooter() {
    if (!checkpoint.active) {
      return <Button label={t('sites.checkpoint.reactivate')} onPress={reactivateCheckpoint} />;
    }
    const addNextCheckpoint = () => navigation.replace('CheckpointForm', { siteId });
    return (
      isNew && (
        <Button
          variant="secondary"
          icon="add"
          label={t('sites.checkpoint.addNext')}
          onPress={addNextCheckpoint}
        />
      )
    );
  }

  return (
    <Screen
      title={checkpoint?.name ?? t('sites.checkpoint.title')}
      eyebrow={site?.name}
      actions={
        checkpoint && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('sites.checkpoint.edit')}
            onPress={() => navigation.navigate('CheckpointForm', { siteId, checkpointId })}
          />
        )
      }
      footer={checkpoint && renderFooter()}
      isRefreshing={query.isRefreshing}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <>
            {!checkpoint.active && (
              <Banner tone="warning" message={t('sites.checkpoint.isInactive')} />
            )}
            {checkpoint.instruction ? (
              <Banner message={t('sites.checkpoint.instruction')} detail={checkpoint.instruction} />
            ) : null}
            <NfcTagCard checkpoint={checkpoint} />
            <QrCodeCard site={site} checkpoint={checkpoint} />
            {checkpoint.active && (
              <Button
                variant="danger"
                icon="trash-outline"
                label={t('sites.checkpoint.delete')}
                onPress={removeCheckpoint}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
