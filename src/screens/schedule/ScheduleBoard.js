import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { createDayLayout } from '../../lib/schedule/dayLayout';
import { clamp } from '../../lib/schedule/geometry';
import { createWeekLayout } from '../../lib/schedule/weekLayout';
import { useTheme } from '../../theme';

import { Board } from './board/Board';
import { BORDER_WIDTH } from './board/Board.styles';
import { MAX_FONT_SCALE } from './board/boardContext';
import { DayHeader, GuardLane } from './board/DayGrid';
import { SiteRow, WeekHeader } from './board/WeekGrid';

/** Lays out `visibleSchedule` as the week or day view. Further props go to Board. */
export function ScheduleBoard({ view, date, week, visibleSchedule, onOpenDay, ...boardProps }) {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const { timeZone, getToday } = useFormat();
  const { clock } = useServices();
  // Fixed, so that the passing time never scrolls the board.
  const [openedAt] = useState(() => clock.getTime());
  const insets = useSafeAreaInsets();
  const dimensions = useWindowDimensions();
  const margin = insets.left + insets.right + 2 * (spacing.lg + BORDER_WIDTH);
  const viewportWidth = dimensions.width - margin;
  const fontScale = clamp(dimensions.fontScale, 1, MAX_FONT_SCALE);
  const isWeek = view === 'week';
  const today = getToday();

  const layout = useMemo(() => {
    const options = { schedule: visibleSchedule, timeZone, viewportWidth, fontScale };
    return isWeek
      ? createWeekLayout({ ...options, week, today })
      : createDayLayout({ ...options, date, openedAt });
  }, [isWeek, visibleSchedule, week, date, today, openedAt, timeZone, viewportWidth, fontScale]);
  const openShift = useCallback(
    (shiftId) => navigation.navigate('ShiftForm', { shiftId }),
    [navigation],
  );

  return (
    <Board
      key={view}
      layout={layout}
      header={
        isWeek ? (
          <WeekHeader layout={layout} onOpenDay={onOpenDay} />
        ) : (
          <DayHeader layout={layout} />
        )
      }
      RowContent={isWeek ? SiteRow : GuardLane}
      onOpenShift={openShift}
      {...boardProps}
    />
  );
}
