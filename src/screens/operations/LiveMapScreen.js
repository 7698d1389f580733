import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, QueryState, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';

import { GuardSheet } from './GuardSheet';
import { useLiveOps } from './useLiveOps';
import { useMapMarkers } from './useMapMarkers';

function FullMap({ onGuardPress }) {
  const { t } = useTranslation();
  const { maps } = useServices();
  const markers = useMapMarkers(onGuardPress);

  if (markers.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t('operations.empty.title')}
        message={t('operations.empty.message')}
      />
    );
  }
  return <maps.MapView markers={markers} style={StyleSheet.absoluteFill} />;
}

export function LiveMapScreen() {
  const { t } = useTranslation();
  const query = useLiveOps();
  const [guardId, setGuardId] = useState(null);

  return (
    <Screen
      title={t('operations.map.title')}
      eyebrow={query.data && t('operations.map.guardCount', { count: query.data.guards.length })}
      isScrollable={false}
      isPadded={false}
      isFullWidth
    >
      <QueryState query={query}>{() => <FullMap onGuardPress={setGuardId} />}</QueryState>
      {guardId && <GuardSheet guardId={guardId} onClose={() => setGuardId(null)} />}
    </Screen>
  );
}
