import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAvailabilityQuery } from '../../../api/generated/endpoints';
import {
  Button,
  DateTile,
  ListCard,
  ListItem,
  Pill,
  QueryState,
  Screen,
  Section,
} from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormat } from '../../../hooks/useFormat';
import { getAvailabilityMode } from '../../../lib/staffing';
import { useGuardId } from '../useGuardId';

import { AvailabilitySheet } from './AvailabilitySheet';

const MODE_TONES = { allDay: 'success', hours: 'primary', unavailable: 'neutral' };

function listWeekdays(firstWeekday, storedDays) {
  return Array.from({ length: 7 }, (_, index) => {
    const weekday = (firstWeekday + index) % 7;
    return storedDays.find((day) => day.weekday === weekday) ?? { weekday };
  });
}

function DayItem({ day, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormat();
  const mode = getAvailabilityMode(day);
  const label =
    mode === 'hours'
      ? `${day.start_time} – ${day.end_time}`
      : t(`staffing.availability.modes.${mode}`);
  return (
    <ListItem
      leading={day.date && <DateTile date={day.date} />}
      title={day.date ? formatDate(day.date, 'dayMonth') : formatWeekday(day.weekday)}
      trailing={<Pill label={label} tone={MODE_TONES[mode]} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { userId, isOwn } = useGuardId();
  const firstWeekday = useCompany().first_weekday;
  const query = useGetAvailabilityQuery({ userId });
  const [editedDay, setEditedDay] = useState(null);
  const renderDay = (day) => (
    <DayItem key={day.date ?? day.weekday} day={day} onPress={() => setEditedDay(day)} />
  );

  return (
    <Screen
      title={t('staffing.availability.title')}
      eyebrow={isOwn ? undefined : query.data?.guard_name}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            icon="add"
            label={t('staffing.availability.addDate')}
            onPress={() => setEditedDay({ is_available: false })}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ weekdays, dates }) => (
          <>
            <Section
              title={t('staffing.availability.weekly')}
              hint={t('staffing.availability.weeklyHint')}
            >
              <ListCard>{listWeekdays(firstWeekday, weekdays).map(renderDay)}</ListCard>
            </Section>
            <Section
              title={t('staffing.availability.dates')}
              hint={t('staffing.availability.datesHint')}
            >
              {dates.length > 0 && <ListCard>{dates.map(renderDay)}</ListCard>}
            </Section>
          </>
        )}
      </QueryState>
      {editedDay && (
        <AvailabilitySheet userId={userId} day={editedDay} onClose={() => setEditedDay(null)} />
      )}
    </Screen>
  );
}
