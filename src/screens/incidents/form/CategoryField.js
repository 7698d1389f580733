import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, Icon, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { CATEGORY_ICONS } from '../appearance';
import { TileGrid } from '../TileGrid';

export function CategoryField() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ name: 'category' });
  const label = t('incidents.form.category');

  return (
    <Field label={label} error={fieldState.error}>
      <TileGrid columnCount={3} role="radiogroup" aria-label={label}>
        {Object.entries(CATEGORY_ICONS).map(([category, icon]) => {
          const isSelected = category === field.value;
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(category)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon name={icon} size="lg" color={color} />
              <Text variant="caption" weight="semibold" color={color} align="center">
                {t(`incidents.categories.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </TileGrid>
    </Field>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
});
