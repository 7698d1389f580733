import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Banner } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { findConflict } from '../../../lib/schedule/conflicts';
import { useStyles } from '../../../theme';
import { useDescribeConflict } from '../useDescribeConflict';

import { BORDER_WIDTH, createBoardStyles } from './Board.styles';
import { HEADER_HEIGHT } from './boardContext';
import { DragLayer } from './DragLayer';
import { useDragGesture } from './useDragGesture';
import { useDragSession } from './useDragSession';

/**
 * Owns the state of a drag and draws it above `children`, which therefore never re-render for it.
 *
 * @param {object} props
 * @param {object} props.schedule Unfiltered, since a hidden shift can still conflict.
 * @param {(shift: object) => boolean} props.onLiftShift Returns whether the shift may move.
 * @param {(shift: object, movedShift: object) => void} props.onMoveShift
 * @param {(shifts: object[]) => void} props.onAddShifts
 */
export function DragSurface({ layout, scroll, schedule, footer, children, ...callbacks }) {
  const styles = useStyles(createBoardStyles);
  const { timeZone } = useFormat();
  const describeConflict = useDescribeConflict();
  const { drag, ...handlers } = useDragSession({ layout, ...callbacks });
  const { gesture, onLayout, finger } = useDragGesture({
    layout,
    scroll,
    isDragging: drag !== null,
    ...handlers,
  });

  const proposedShift = drag?.proposal.shifts[0];
  const conflict = proposedShift && findConflict(proposedShift, schedule, timeZone);
  const guard = conflict && schedule.guards.find(({ id }) => id === proposedShift.guard_id);

  return (
    <View style={styles.surface}>
      <View style={[styles.card, { maxHeight: HEADER_HEIGHT + layout.height + 2 * BORDER_WIDTH }]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onLayout} style={styles.fill}>
            {children}
          </View>
        </GestureDetector>
        {drag && (
          <DragLayer
            drag={drag}
            layout={layout}
            scroll={scroll}
            finger={finger}
            hasConflict={Boolean(conflict)}
          />
        )}
      </View>
      {footer}
      {guard && (
        <Banner
          tone="danger"
          message={describeConflict(conflict, guard)}
          style={styles.conflictBanner}
        />
      )}
    </View>
  );
}
