import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, IconTile } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormat } from '../../../hooks/useFormat';
import { shortenName } from '../../../lib/text';
import { MINUTE_MS } from '../../../lib/time';
import { useStyles } from '../../../theme';

import { createBoardStyles } from './Board.styles';
import { getFrameStyle } from './boardContext';
import { BoardText } from './BoardText';
import { Pinned } from './Pinned';
import { ShiftBlock } from './ShiftBlock';

const MIN_LEAVE_LABEL_WIDTH = 140;

const isMidnight = (tick) => tick.time === '00:00';

export function DayHeader({ layout }) {
  const styles = useStyles(createBoardStyles);
  const { formatDate } = useFormat();
  return (
    <>
      {layout.ticks.map((tick) => (
        <View key={tick.x} style={[styles.tick, { left: tick.x }]}>
          <BoardText
            weight={isMidnight(tick) ? 'bold' : 'regular'}
            color={isMidnight(tick) ? 'text' : 'muted'}
          >
            {isMidnight(tick) ? formatDate(tick.date, 'weekdayDay') : tick.time}
          </BoardText>
        </View>
      ))}
      <Pinned style={[styles.laneLabel, { width: layout.pinnedWidth }]} />
    </>
  );
}

function CurrentTimeLine({ layout }) {
  const styles = useStyles(createBoardStyles);
  const x = layout.getX(useCurrentTime(MINUTE_MS));
  if (x <= layout.pinnedWidth || x >= layout.width) return null;
  return <View style={[styles.gridLine, styles.currentTimeLine, { left: x }]} />;
}

function LeaveBlock({ leave, frame, pinnedWidth }) {
  const { t } = useTranslation();
  const styles = useStyles(createBoardStyles);
  const { formatDateRange } = useFormat();
  return (
    <View accessible style={[styles.block, styles.leave, getFrameStyle(frame)]}>
      <Pinned fromScrollX={frame.x - pinnedWidth} maxDistance={frame.width - MIN_LEAVE_LABEL_WIDTH}>
        <BoardText weight="bold" color="neutral">
          {t(`leave.types.${leave.type}`)}
        </BoardText>
        <BoardText weight="regular" color="neutral">
          {formatDateRange(leave.from_date, leave.to_date)}
        </BoardText>
      </Pinned>
    </View>
  );
}

export function GuardLane({ row, layout }) {
  const { t } = useTranslation();
  const styles = useStyles(createBoardStyles);
  const { guard } = row;
  const { pinnedWidth } = layout;
  return (
    <>
      {layout.ticks.map((tick) => (
        <View
          key={tick.x}
          style={[styles.gridLine, isMidnight(tick) && styles.midnightLine, { left: tick.x }]}
        />
      ))}
      <Pinned style={[styles.laneLabel, { width: pinnedWidth }]}>
        {guard ? (
          <Avatar name={guard.full_name} size="sm" />
        ) : (
          <IconTile icon="person-add-outline" tone="warning" size="sm" isRound />
        )}
        <BoardText role="heading" variant="micro">
          {guard ? shortenName(guard.full_name) : t('schedule.states.open')}
        </BoardText>
      </Pinned>
      <CurrentTimeLine layout={layout} />
      {row.leaveBlocks.map(({ leave, frame }) => (
        <LeaveBlock key={leave.id} leave={leave} frame={frame} pinnedWidth={pinnedWidth} />
      ))}
      {row.blocks.map((block) => (
        <ShiftBlock key={block.shift.id} block={block} pinnedWidth={pinnedWidth} />
      ))}
    </>
  );
}
