import { ListCard, ListItem } from '../../../components';

import { useShiftActions } from './useShiftActions';

export function ShiftActions({ shift, form, bulkResult }) {
  const actions = useShiftActions({ shift, form, report: bulkResult.report });
  if (actions.length === 0) return null;
  return (
    <ListCard>
      {actions.map(({ isDestructive, ...itemProps }) => (
        <ListItem
          key={itemProps.title}
          tone={isDestructive ? 'danger' : 'primary'}
          titleColor={isDestructive ? 'danger' : 'text'}
          hasChevron={!isDestructive}
          {...itemProps}
        />
      ))}
    </ListCard>
  );
}
