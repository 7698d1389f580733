import { ListCard } from '../lists/ListCard';
import { ListItem } from '../lists/ListItem';

import { Sheet } from './Sheet';

// iOS ignores a picker or dialog that is presented before the sheet has been dismissed.
const DISMISSAL_DELAY_MS = 100;

/**
 * A Sheet of commands that closes before it runs one. Falsy entries of `actions` are skipped.
 *
 * @param {{ actions: { label: string, description?: string, icon: string, isDestructive?: boolean,
 *   isDisabled?: boolean, onPress: () => void }[] }} props Also takes the props of Sheet.
 */
export function ActionSheet({ actions, ...sheetProps }) {
  function runAction(action) {
    sheetProps.onClose();
    setTimeout(() => action.onPress(), DISMISSAL_DELAY_MS);
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.filter(Boolean).map((action) => (
          <ListItem
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
