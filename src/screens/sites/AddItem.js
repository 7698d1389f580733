import { ListItem } from '../../components';

/** The last row of a list, which adds to it. */
export function AddItem({ title, subtitle, icon = 'add', onPress }) {
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      label={title}
      icon={icon}
      titleColor="primary"
      hasChevron={false}
      onPress={onPress}
    />
  );
}
