import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';

/** Wraps its children into rows of equally wide cells. Further props go to the View. */
export function TileGrid({ columnCount, children, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid} {...viewProps}>
      {Children.toArray(children).map((child) => (
        // Rounded down, so that no rounding error wraps the last cell of a row.
        <View key={child.key} style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
