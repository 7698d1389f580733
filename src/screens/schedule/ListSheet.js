import { Fragment } from 'react';

import { ListCard, Sheet, VirtualList } from '../../components';

const MAX_SHORT_LIST_LENGTH = 6;

/** A Sheet that is as tall as a short list, and virtualizes a long one. Items need an `id`. */
export function ListSheet({ items, renderItem, header, empty, ...sheetProps }) {
  if (items.length > MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet isScrollable={false} {...sheetProps}>
        <VirtualList items={items} renderItem={renderItem} header={header} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      {header}
      {items.length === 0 ? (
        empty
      ) : (
        <ListCard>
          {items.map((item) => (
            <Fragment key={item.id}>{renderItem(item)}</Fragment>
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
