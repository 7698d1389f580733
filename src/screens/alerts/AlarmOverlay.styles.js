export const createStyles = ({ colors, radius, size, spacing }) => ({
  cover: { flex: 1, backgroundColor: colors.alarm },
  summary: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  halo: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.onAlarmSoft },
  disc: {
    width: size.tile.xl,
    height: size.tile.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onAlarm,
  },
  actions: {
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.lg,
  },
});
