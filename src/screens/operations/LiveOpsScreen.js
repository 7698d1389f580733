import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Pill, QueryState, Screen, Skeleton } from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { NotificationBell } from '../notifications/NotificationBell';

import { DutySheet } from './DutySheet';
import { GuardSheet } from './GuardSheet';
import { LiveOpsFeed } from './LiveOpsFeed';
import { useLiveOps } from './useLiveOps';

function HeaderActions({ onDutyPress }) {
  const { t } = useTranslation();
  const { isLive } = useConnection();
  const { on_duty: isOnDuty } = useCurrentUser();
  return (
    <>
      {isLive && <Pill tone="success" hasDot label={t('operations.live')} />}
      <IconButton
        icon={isOnDuty ? 'headset' : 'headset-outline'}
        variant={isOnDuty ? 'filled' : 'outlined'}
        label={isOnDuty ? t('operations.duty.onLabel') : t('operations.duty.offLabel')}
        onPress={onDutyPress}
      />
      <NotificationBell />
    </>
  );
}

export function LiveOpsScreen() {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();
  const query = useLiveOps();
  const [guardId, setGuardId] = useState(null);
  const [isDutySheetOpen, setIsDutySheetOpen] = useState(false);
  const openDutySheet = () => setIsDutySheetOpen(true);

  return (
    <Screen
      title={t('operations.title')}
      eyebrow={formatDate(getToday(), 'long')}
      actions={<HeaderActions onDutyPress={openDutySheet} />}
      isScrollable={false}
    >
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={4} />}>
        {(liveOps) => (
          <LiveOpsFeed
            liveOps={liveOps}
            onRefresh={query.refetch}
            onGuardPress={setGuardId}
            onDutyPress={openDutySheet}
          />
        )}
      </QueryState>
      {guardId && <GuardSheet guardId={guardId} onClose={() => setGuardId(null)} />}
      {isDutySheetOpen && <DutySheet onClose={() => setIsDutySheetOpen(false)} />}
    </Screen>
  );
}
