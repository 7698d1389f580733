const BAR_HEIGHT = 84;
const BAR_WIDTH = 22;

export const createStyles = ({ colors, radius, spacing }) => ({
  column: { width: BAR_WIDTH, height: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', bottom: 0, width: BAR_WIDTH, borderRadius: radius.cell },
  planned: { backgroundColor: colors.border },
  worked: { backgroundColor: colors.primary },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
