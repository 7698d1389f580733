import { Children, Fragment } from 'react';

import { useTheme } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../Layout';

/** A card that draws a divider between its direct children, usually ListItems. */
export function ListCard({ children, style }) {
  const { spacing } = useTheme();
  return (
    <Card isPadded={false} gap="none" style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider style={{ marginHorizontal: spacing.lg }} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
