export const createStyles = ({ colors, radius, size, spacing }) => ({
  navigation: { marginHorizontal: -spacing.sm },
  segments: { flex: 1 },
  day: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  today: { backgroundColor: colors.primarySoft },
  selectedDay: { backgroundColor: colors.primary },
});
