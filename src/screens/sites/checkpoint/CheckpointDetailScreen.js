import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, QueryState, Screen } from '../../../components';

import { NfcTagCard } from './NfcTagCard';
import { QrCodeCard } from './QrCodeCard';
import { useCheckpointDetail } from './useCheckpointDetail';

export function CheckpointDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, checkpoint, site, reactivate, remove } = useCheckpointDetail(route.params);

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
            onPress={() => navigation.navigate('CheckpointForm', route.params)}
          />
        )
      }
      footer={
        checkpoint?.active === false && (
          <Button label={t('sites.checkpoint.reactivate')} onPress={reactivate} />
        )
      }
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
                onPress={remove}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
