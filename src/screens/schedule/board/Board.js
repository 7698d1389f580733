import { useMemo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useRefreshControl } from '../../../components/screen/useRefreshControl';
import { useStyles } from '../../../theme';

import { createBoardStyles } from './Board.styles';
import { BoardContext } from './boardContext';
import { DragSurface } from './DragSurface';
import { Legend } from './Legend';
import { useScrollAxis } from './useScrollAxis';

const INITIAL_ROW_COUNT = 8;
/** In viewport heights: the visible rows, and half a viewport above and below. */
const WINDOW_SIZE = 2;
const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * The scrolling frame of the week and day views. Further props go to DragSurface.
 *
 * @param {object} props
 * @param {import('../../../lib/schedule/geometry').Layout} props.layout
 * @param {React.ReactNode} props.header Stays pinned above the rows.
 * @param {React.ComponentType} props.RowContent Receives `row` and `layout`.
 * @param {(shiftId: string) => void} props.onOpenShift Must keep its identity between renders.
 */
export function Board({ layout, header, RowContent, onOpenShift, onRefresh, ...dragProps }) {
  const styles = useStyles(createBoardStyles);
  const refreshControl = useRefreshControl(onRefresh);
  const scroll = {
    horizontal: useScrollAxis('x', layout.initialScrollX),
    vertical: useScrollAxis('y'),
  };
  const { ref: horizontalRef, offset: scrollX, onScroll: onHorizontalScroll } = scroll.horizontal;
  const { ref: verticalRef, onScroll: onVerticalScroll } = scroll.vertical;
  const context = useMemo(() => ({ scrollX, onOpenShift }), [scrollX, onOpenShift]);

  return (
    <BoardContext value={context}>
      <DragSurface layout={layout} scroll={scroll} footer={<Legend />} {...dragProps}>
        <Animated.ScrollView
          ref={horizontalRef}
          horizontal
          bounces={false}
          onScroll={onHorizontalScroll}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        >
          <View style={{ width: layout.width }}>
            <View style={styles.header}>{header}</View>
            {/* FlashList estimates the rows that it has not drawn, but a drop needs exact offsets. */}
            <Animated.FlatList
              ref={verticalRef}
              data={layout.rows}
              getItemLayout={(rows, index) => ({
                index,
                offset: rows[index].top,
                length: rows[index].height,
              })}
              renderItem={({ item: row }) => (
                <View testID="schedule-row" style={[styles.row, { height: row.height }]}>
                  <RowContent row={row} layout={layout} />
                </View>
              )}
              initialNumToRender={INITIAL_ROW_COUNT}
              windowSize={WINDOW_SIZE}
              refreshControl={refreshControl}
              onScroll={onVerticalScroll}
              scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
              style={styles.fill}
            />
          </View>
        </Animated.ScrollView>
      </DragSurface>
    </BoardContext>
  );
}
