import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, QueryState, Screen, Section, Skeleton } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { NextTourCard } from '../alerts/NextTourCard';
import { WelfareCard } from '../alerts/WelfareCard';
import { NotificationBell } from '../notifications/NotificationBell';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { OpenShiftsSection } from '../staffing/OpenShiftsSection';

import { HeroCard } from './HeroCard';
import { ShiftItem } from './ShiftItem';
import { ShiftStatusPill } from './ShiftStatusPill';
import { useMyShifts } from './useMyShifts';

function WeekSection({ title, shifts }) {
  return (
    <Section title={title}>
      <ListCard>
        {shifts.map((shift) => (
          <ShiftItem key={shift.id} shift={shift} />
        ))}
      </ListCard>
    </Section>
  );
}

export function MyShiftsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { query, duty, currentTime, nextAction, weeks, pastShifts } = useMyShifts();
  const [firstWeek, ...laterWeeks] = weeks;

  return (
    <Screen
      title={t('shifts.title')}
      eyebrow={formatDate(currentTime, 'long')}
      actions={<NotificationBell />}
      onRefresh={query.refetch}
      isRefreshing={query.isFetching && !query.isLoading}
    >
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={3} />}>
        {() => (
          <>
            {nextAction && (
              <HeroCard nextAction={nextAction} duty={duty} currentTime={currentTime} />
            )}
            <WelfareCard />
            <NextTourCard onPress={() => navigation.navigate('Tour')} />
            <PermissionBanner />
            {!nextAction && !firstWeek && (
              <EmptyState
                icon="calendar-outline"
                title={t('shifts.emptyTitle')}
                message={t('shifts.emptyMessage')}
              />
            )}
            {firstWeek && <WeekSection {...firstWeek} />}
            <OpenShiftsSection />
            {laterWeeks.map((week) => (
              <WeekSection key={week.title} {...week} />
            ))}
            {pastShifts.length > 0 && (
              <Section title={t('shifts.recent')}>
                <ListCard>
                  {pastShifts.map((shift) => (
                    <ShiftItem
                      key={shift.id}
                      shift={shift}
                      statusPill={
                        <ShiftStatusPill shift={shift} duty={duty} currentTime={currentTime} />
                      }
                    />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
