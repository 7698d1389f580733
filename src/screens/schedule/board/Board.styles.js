import { HEADER_HEIGHT } from './boardContext';

export const BORDER_WIDTH = 1;

export const createBoardStyles = ({ colors, radius, shadows, size, spacing }) => ({
  fill: { flex: 1 },
  surface: { flex: 1, gap: spacing.sm },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  header: { height: HEADER_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },

  headerCell: { justifyContent: 'center' },
  dayLabel: { paddingVertical: spacing.xs, borderRadius: radius.pill },
  todayLabel: { backgroundColor: colors.primary },
  siteTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  siteHours: { flexShrink: 0 },
  emptyCell: {
    borderRadius: radius.cell,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },

  tick: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  midnightLine: { width: spacing.xxs },
  currentTimeLine: { width: spacing.xxs, backgroundColor: colors.primary },
  laneLabel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    zIndex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },

  block: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingLeft: spacing.xs + spacing.xxs,
    borderRadius: radius.cell,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.neutral },
  leave: { backgroundColor: colors.neutralSoft },

  dragLayer: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  vacatedFrame: { borderRadius: radius.cell, backgroundColor: colors.background },
  targetFrame: { borderRadius: radius.cell, borderWidth: spacing.xxs, borderColor: colors.primary },
  conflictFrame: { borderColor: colors.danger, backgroundColor: colors.alarmHalo },
  ghost: {
    ...shadows.floating,
    position: 'absolute',
    minHeight: size.minTouchTarget,
    pointerEvents: 'none',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.cell,
    backgroundColor: colors.primary,
  },
  conflictGhost: { backgroundColor: colors.alarm },
  conflictBanner: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
