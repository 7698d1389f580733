export const createStyles = ({ colors, radius, size, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.hero },
  scrollContent: { flexGrow: 1 },
  hero: { paddingBottom: radius.hero, backgroundColor: colors.hero },
  column: {
    width: '100%',
    maxWidth: size.maxDialogWidth + spacing.xxl * 2,
    alignSelf: 'center',
    padding: spacing.xl,
  },
  brand: { paddingVertical: spacing.xxl + spacing.sm },
  sheet: {
    flexGrow: 1,
    marginTop: -radius.hero,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
});
