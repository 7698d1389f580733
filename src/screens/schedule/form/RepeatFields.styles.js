export const createStyles = ({ colors, radius, size }) => ({
  weekday: {
    flex: 1,
    minHeight: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedWeekday: { borderColor: colors.primary, backgroundColor: colors.primary },
});
