import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  ListItem,
  NoResults,
  QueryState,
  SearchField,
  Sheet,
  VirtualList,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { matchesSearch } from '../../lib/text';

/** A searchable list of the people that `endpointName` lists. Also takes the props of Sheet. */
export function PeopleSheet({ endpointName, args, onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = usePagedQuery(endpointName, args, { loadAll: true });
  const [searchText, setSearchText] = useState('');

  function selectPerson(person) {
    sheetProps.onClose();
    onSelect(person);
  }

  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <SearchField value={searchText} onChange={setSearchText} />
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            items={items.filter((person) => matchesSearch(searchText, person.full_name))}
            renderItem={(person) => (
              <ListItem
                leading={<Avatar name={person.full_name} />}
                title={person.full_name}
                subtitle={t(`common.roles.${person.role}`)}
                onPress={person.id === user.id ? undefined : () => selectPerson(person)}
              />
            )}
            empty={
              searchText ? (
                <NoResults />
              ) : (
                <EmptyState icon="people-outline" title={t('chat.noPeople')} />
              )
            }
          />
        )}
      </QueryState>
    </Sheet>
  );
}
