export const createStyles = ({ colors, radius, size, spacing }) => ({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.hero,
  },
  target: {
    width: size.map,
    height: size.map,
    borderWidth: spacing.xs,
    borderColor: colors.onHero,
    borderRadius: radius.hero,
  },
});
