import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Row, StatTile, VirtualList } from '../../components';
import { createFeedRows } from '../../lib/liveOps';
import { SetupChecklist } from '../sites/SetupChecklist';

import { DutyNotice } from './DutyNotice';
import { EmergencyCard } from './EmergencyCard';
import { FeedRow } from './FeedRow';
import { MapPreview } from './MapPreview';

function StatTiles({ liveOps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onDutyCount = liveOps.guards.length;
  const missingCount = liveOps.unattended_shifts.length;
  const alertCount = liveOps.open_alert_count;
  return (
    <Row>
      <StatTile
        tone="success"
        value={`${onDutyCount} / ${onDutyCount + missingCount}`}
        label={t('operations.stats.onDuty')}
        onPress={() => navigation.navigate('Schedule')}
      />
      <StatTile
        value={liveOps.tours.length}
        label={t('operations.stats.tours')}
        onPress={() => navigation.navigate('TourHistory')}
      />
      <StatTile
        tone={alertCount > 0 ? 'danger' : 'neutral'}
        value={alertCount}
        label={t('operations.stats.alerts')}
        onPress={() => navigation.navigate('Incidents', { kind: 'alarms' })}
      />
    </Row>
  );
}

export function LiveOpsFeed({ liveOps, onRefresh, onGuardPress, onDutyPress }) {
  const { t } = useTranslation();
  const [expandedSections, setExpandedSections] = useState([]);
  const expandSection = useCallback(
    (section) => setExpandedSections((sections) => [...sections, section]),
    [],
  );
  const emergencies = liveOps.alerts.filter((alert) => alert.is_emergency);
  const itemsBySection = {
    alerts: liveOps.alerts.filter((alert) => !alert.is_emergency && alert.status === 'open'),
    unattendedShifts: liveOps.unattended_shifts,
    tours: liveOps.tours,
    scans: liveOps.scans,
    guards: liveOps.guards,
  };

  return (
    <VirtualList
      items={createFeedRows(itemsBySection, expandedSections)}
      getSectionTitle={(row) => t(`operations.sections.${row.section}`)}
      renderItem={(row) => (
        <FeedRow {...row} onExpand={expandSection} onGuardPress={onGuardPress} />
      )}
      header={
        <>
          {emergencies.map((alert) => (
            <EmergencyCard key={alert.id} alert={alert} />
          ))}
          <DutyNotice liveOps={liveOps} onPress={onDutyPress} />
          <SetupChecklist />
          <MapPreview onGuardPress={onGuardPress} />
          <StatTiles liveOps={liveOps} />
        </>
      }
      empty={
        <EmptyState
          icon="pulse-outline"
          title={t('operations.empty.title')}
          message={t('operations.empty.message')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
