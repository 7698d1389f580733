import { useTranslation } from 'react-i18next';

import { Button, QueryState, Row, Screen, Skeleton } from '../../components';
import { useOfflineSnapshot } from '../../hooks/useOfflineSnapshot';
import { AlarmButton } from '../alerts/AlarmButton';
import { WelfareCard } from '../alerts/WelfareCard';
import { SharingNotice } from '../shifts/SharingNotice';

import { ActiveTour } from './ActiveTour';
import { BetweenTours } from './BetweenTours';
import { CannotScanSheet } from './CannotScanSheet';
import { NextCheckpointCard } from './NextCheckpointCard';
import { ScanControls } from './ScanControls';
import { useTour } from './useTour';

// Each button grows from its label's width, so a long translation stays on one line.
const BUTTON_STYLE = { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' };

export function TourScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOfflineSnapshot();
  const state = useTour();
  const { duty, tour, nextCheckpoint, reader } = state;

  function reportIncident() {
    const source = tour ?? duty.entry;
    navigation.navigate('IncidentForm', { shiftId: source?.shift_id, siteId: source?.site_id });
  }

  const footer = (
    <>
      {tour && (
        <ScanControls reader={reader} checkpoint={nextCheckpoint} feedback={state.feedback} />
      )}
      {state.finishedTour && (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
      <Row>
        <Button
          style={BUTTON_STYLE}
          variant="secondary"
          icon="camera-outline"
          label={t('tours.reportIncident')}
          onPress={reportIncident}
        />
        <AlarmButton style={BUTTON_STYLE} />
      </Row>
    </>
  );

  return (
    <Screen
      title={tour?.route_name ?? t('tours.title')}
      actions={
        tour && (
          <Button
            size="small"
            variant="plain"
            label={t('tours.end.action')}
            onPress={state.endTour}
          />
        )
      }
      toolbar={tour && <NextCheckpointCard tour={tour} instruction={nextCheckpoint.instruction} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <WelfareCard isShownOnlyWhenDue />
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={4} />}>
        {() =>
          tour ? (
            <ActiveTour
              tour={tour}
              checkpoints={state.checkpoints}
              reader={reader}
              onCannotScan={state.openSkipForm}
            />
          ) : (
            <BetweenTours duty={duty} finishedTour={state.finishedTour} />
          )
        }
      </QueryState>
      {duty.entry && reader.mode === 'idle' && <SharingNotice />}
      {tour && state.stepToSkip && (
        <CannotScanSheet tourId={tour.id} step={state.stepToSkip} onClose={state.closeSkipForm} />
      )}
    </Screen>
  );
}
