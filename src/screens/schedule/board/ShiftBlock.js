import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Icon, Row, Touchable } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { shortenTimeRange } from '../../../lib/schedule/shifts';
import { useStyles, useTheme } from '../../../theme';
import { getShiftState, STATE_TONES } from '../shiftStates';

import { createBoardStyles } from './Board.styles';
import { DRAG_DELAY_MS, getFrameStyle, useBoard } from './boardContext';
import { BoardText } from './BoardText';
import { Pinned } from './Pinned';

const MIN_LABEL_WIDTH = 84;
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 50;

// The board's gesture handles a long press. Having a handler keeps it from also counting as a tap.
const ignoreLongPress = () => {};

function ShiftBlockView({ block: { shift, caption, frame }, pinnedWidth }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles(createBoardStyles);
  const { formatDate, formatTime, formatTimeRange } = useFormat();
  const { onOpenShift } = useBoard();
  const state = getShiftState(shift);
  const tone = STATE_TONES[state];
  const shownCaption = caption ?? t('schedule.states.open');
  const timeText = shortenTimeRange(formatTime(shift.start_at), formatTime(shift.end_at));
  const labelParts = [
    shownCaption,
    formatDate(shift.start_at),
    formatTimeRange(shift.start_at, shift.end_at),
    t(`schedule.states.${state}`),
    ...shift.warnings.map((code) => t(`schedule.warnings.${code}`)),
    shift.needs_confirmation && t('schedule.unconfirmed.label'),
  ];
  const canPin = pinnedWidth > 0;
  const Label = canPin ? Pinned : View;
  const pinProps = canPin && {
    fromScrollX: frame.x - pinnedWidth,
    maxDistance: frame.width - MIN_LABEL_WIDTH,
  };

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpenShift(shift.id)}
      onLongPress={ignoreLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={[
        styles.block,
        getFrameStyle(frame),
        { backgroundColor: tones[tone].background },
        state === 'draft' && styles.dashed,
      ]}
    >
      <Label {...pinProps}>
        <BoardText variant={timeText.includes(':') ? 'micro' : 'label'} weight="bold" color={tone}>
          {timeText}
        </BoardText>
        <Row gap="xxs">
          {shift.warnings.length > 0 && <Icon name="warning" size="xs" color="warning" />}
          {shift.needs_confirmation && <Icon name="hourglass-outline" size="xs" color="accent" />}
          <BoardText weight="regular" color={tone}>
            {shownCaption}
          </BoardText>
        </Row>
      </Label>
    </Touchable>
  );
}

/** A refetch and a drop both rebuild the layout, so blocks are compared by what they show. */
function getShownValues({ block: { shift, caption, frame }, pinnedWidth }) {
  return { ...shift, ...frame, warnings: shift.warnings.join(), caption, pinnedWidth };
}

export const ShiftBlock = memo(ShiftBlockView, (previousProps, nextProps) =>
  shallowEqual(getShownValues(previousProps), getShownValues(nextProps)),
);
