import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { combineQueries } from '../combineQueries';

/** A query whose data lists everyone who can be a site's supervisor. */
export function usePlanners() {
  const query = combineQueries({
    supervisors: usePagedQuery(
      'listUsers',
      { role: 'supervisor', active: true },
      { loadAll: true },
    ),
    admins: usePagedQuery('listUsers', { role: 'admin', active: true }, { loadAll: true }),
  });
  const { data } = query;
  return { ...query, currentData: data && [...data.supervisors.items, ...data.admins.items] };
}
