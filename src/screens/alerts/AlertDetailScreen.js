import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAlertQuery } from '../../api/generated/endpoints';
import {
  Banner,
  Button,
  Card,
  Pill,
  QueryState,
  Row,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';
import { SECOND_MS } from '../../lib/time';

import { AlertFacts } from './AlertFacts';
import { AlertNoteSheet } from './AlertNoteSheet';
import { getAlertTitle, getFollowUp, getSiteLabel, getStatusPill } from './alertPresentation';
import { AlertTimeline } from './AlertTimeline';
import { useAcknowledgeAlert } from './useAcknowledgeAlert';

// The guard's position and the delivery receipts change without an alert event.
const POLLING_INTERVAL_MS = 10 * SECOND_MS;

function AlertSummary({ alert }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();
  const followUp = getFollowUp(t, alert, formatTime);
  return (
    <>
      <Stack gap="xs">
        <Row>
          <Pill {...getStatusPill(t, alert)} />
        </Row>
        <Text role="heading" variant="display">
          {getAlertTitle(t, alert)}
        </Text>
        <Text color="muted">
          {joinDetails(getSiteLabel(t, alert), formatDateTime(alert.occurred_at))}
        </Text>
      </Stack>
      {followUp && (
        <Banner tone={alert.false_alarm_at ? 'warning' : 'success'} message={followUp} />
      )}
    </>
  );
}

function AlertActions({ alert, onEditNote, onCloseAlert }) {
  const { t } = useTranslation();
  const acknowledgeAlert = useAcknowledgeAlert();
  const isOpen = alert.status === 'open';
  return (
    <Row>
      {!isOpen && (
        <Button
          flex
          variant="secondary"
          label={alert.note ? t('alerts.note.edit') : t('alerts.note.add')}
          onPress={onEditNote}
        />
      )}
      {alert.status !== 'closed' && (
        <Button
          flex
          variant={isOpen ? 'secondary' : 'primary'}
          label={t('alerts.detail.close')}
          onPress={onCloseAlert}
        />
      )}
      {isOpen && (
        <Button flex label={t('alerts.acknowledge')} onPress={() => acknowledgeAlert(alert)} />
      )}
    </Row>
  );
}

export function AlertDetailScreen({ route }) {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const query = useGetAlertQuery({ alertId }, { pollingInterval: POLLING_INTERVAL_MS });
  const [noteSheetProps, setNoteSheetProps] = useState(null);
  const alert = query.currentData;

  return (
    <Screen
      title={alert ? t(`alerts.types.${alert.type}`) : t('alerts.detail.title')}
      onRefresh={query.refetch}
      footer={
        alert && (
          <AlertActions
            alert={alert}
            onEditNote={() => setNoteSheetProps({ alert, shouldClose: false })}
            onCloseAlert={() => setNoteSheetProps({ alert, shouldClose: true })}
          />
        )
      }
    >
      <QueryState query={{ ...query, data: alert }} skeleton={<Skeleton hasHero rowCount={4} />}>
        {() => (
          <>
            <AlertSummary alert={alert} />
            <AlertFacts alert={alert} />
            {alert.note && (
              <Section title={t('alerts.note.title')}>
                <Card>
                  <Text>{alert.note}</Text>
                </Card>
              </Section>
            )}
            <AlertTimeline events={alert.timeline} />
          </>
        )}
      </QueryState>
      {noteSheetProps && (
        <AlertNoteSheet {...noteSheetProps} onClose={() => setNoteSheetProps(null)} />
      )}
    </Screen>
  );
}
