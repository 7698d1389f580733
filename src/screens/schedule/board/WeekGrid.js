import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useStyles } from '../../../theme';

import { createBoardStyles } from './Board.styles';
import { getFrameStyle, HEADER_HEIGHT } from './boardContext';
import { BoardText } from './BoardText';
import { Pinned } from './Pinned';
import { ShiftBlock } from './ShiftBlock';

export function WeekHeader({ layout, onOpenDay }) {
  const styles = useStyles(createBoardStyles);
  const { formatDate, getToday } = useFormat();
  const today = getToday();
  return layout.columns.map(({ date, frame }) => (
    <Touchable
      key={date}
      label={formatDate(date, 'long')}
      onPress={() => onOpenDay(date)}
      style={[getFrameStyle({ ...frame, y: 0, height: HEADER_HEIGHT }), styles.headerCell]}
    >
      <View style={[styles.dayLabel, date === today && styles.todayLabel]}>
        <BoardText weight="bold" align="center" color={date === today ? 'onPrimary' : 'text'}>
          {formatDate(date, 'weekdayDay')}
        </BoardText>
      </View>
    </Touchable>
  ));
}

export function SiteRow({ row, layout }) {
  const { t } = useTranslation();
  const styles = useStyles(createBoardStyles);
  const { formatNumber } = useFormat();
  return (
    <>
      <Pinned
        style={[styles.siteTitle, { width: layout.viewportWidth, height: layout.titleHeight }]}
      >
        <BoardText role="heading" variant="subhead">
          {row.site.name}
        </BoardText>
        <BoardText variant="caption" color="muted" style={styles.siteHours}>
          {t('common.duration.hours', { hours: formatNumber(row.minutes / 60) })}
        </BoardText>
      </Pinned>
      {row.blocks.length === 0 &&
        layout.columns.map(({ date, frame }) => (
          <View key={date} style={[getFrameStyle(frame), styles.emptyCell]} />
        ))}
      {row.blocks.map((block) => (
        <ShiftBlock key={block.shift.id} block={block} pinnedWidth={layout.pinnedWidth} />
      ))}
    </>
  );
}
