import { useMemo, useState } from 'react';

import { usePagedQuery } from '../../hooks/usePagedQuery';
import { filterStaff } from '../../lib/staff';

export function useStaff() {
  const query = usePagedQuery('listUsers', {}, { loadAll: true });
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState(null);
  const users = useMemo(
    () => filterStaff(query.items, { role, searchText }),
    [query.items, role, searchText],
  );
  return { query, users, searchText, setSearchText, role, setRole };
}
