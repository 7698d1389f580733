import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFormat } from '../../../hooks/useFormat';
import { clamp } from '../../../lib/schedule/geometry';
import { joinDetails } from '../../../lib/text';
import { useStyles } from '../../../theme';

import { createBoardStyles } from './Board.styles';
import { getFrameStyle, HEADER_HEIGHT } from './boardContext';
import { BoardText } from './BoardText';

const GHOST_WIDTH = 148;
/** The ghost floats above the finger, which would otherwise cover its label. */
const GHOST_LIFT = 72;

function Ghost({ drag, finger, viewportWidth, hasConflict }) {
  const { t } = useTranslation();
  const styles = useStyles(createBoardStyles);
  const { formatDate, formatTimeRange } = useFormat();
  const { shifts } = drag.proposal;
  const { block } = drag.origin;
  const color = hasConflict ? 'onAlarm' : 'onPrimary';
  const caption = block
    ? (block.caption ?? t('schedule.states.open'))
    : t('schedule.drag.newShifts', { count: shifts.length });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(finger.get().x - GHOST_WIDTH / 2, 0, viewportWidth - GHOST_WIDTH) },
      { translateY: Math.max(finger.get().y + HEADER_HEIGHT - GHOST_LIFT, 0) },
    ],
  }));

  return (
    <Animated.View
      testID="drag-ghost"
      style={[
        styles.ghost,
        hasConflict && styles.conflictGhost,
        { width: GHOST_WIDTH },
        positionStyle,
      ]}
    >
      <BoardText weight="bold" color={color}>
        {formatTimeRange(shifts[0].start_at, shifts[0].end_at)}
      </BoardText>
      <BoardText weight="regular" color={color}>
        {joinDetails(formatDate(shifts[0].start_at, 'weekdayDay'), caption)}
      </BoardText>
    </Animated.View>
  );
}

/** Draws the shift's original frame, its target frame, and the ghost that follows the finger. */
export function DragLayer({ drag, layout, scroll, finger, hasConflict }) {
  const styles = useStyles(createBoardStyles);
  const { row, block } = drag.origin;
  const { pinnedWidth, viewportWidth } = layout;
  const scrollX = scroll.horizontal.offset;
  const scrollY = scroll.vertical.offset;
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() - pinnedWidth }, { translateY: -scrollY.get() }],
  }));

  return (
    <>
      <View style={[styles.dragLayer, { left: pinnedWidth }]}>
        <Animated.View style={contentStyle}>
          {block && (
            <View
              style={[
                getFrameStyle({ ...block.frame, y: row.top + block.frame.y }),
                styles.vacatedFrame,
                styles.dashed,
              ]}
            />
          )}
          <View
            style={[
              getFrameStyle(drag.proposal.frame),
              styles.targetFrame,
              hasConflict && styles.conflictFrame,
            ]}
          />
        </Animated.View>
      </View>
      <Ghost drag={drag} finger={finger} viewportWidth={viewportWidth} hasConflict={hasConflict} />
    </>
  );
}
