import {
  useListCheckpointsQuery,
  useListClientsQuery,
  useListRoutesQuery,
  useListShiftsQuery,
  useListSitesQuery,
  useListUsersQuery,
} from '../../api/generated/endpoints';

import { combineQueries } from './combineQueries';

const FIRST_ROW = { limit: 1 };
/** A company with more drafts than this no longer needs guidance. */
const MAX_DRAFT_COUNT = 5;

function hasFinishedSetup(shifts) {
  return Boolean(shifts.next_cursor) || shifts.items.some((shift) => shift.status !== 'draft');
}

/** Drafts are published on the Schedule tab. */
function getShiftTarget(shifts, site) {
  return shifts.items.length > 0
    ? ['Schedule']
    : ['ShiftForm', { initialValues: { site_id: site.id } }];
}

/** The steps to a company's first published shift, or null while loading and afterwards. */
export function useSetupSteps() {
  const { data: shifts } = useListShiftsQuery({ limit: MAX_DRAFT_COUNT });
  const skip = !shifts || hasFinishedSetup(shifts);
  const { data } = combineQueries({
    clients: useListClientsQuery(FIRST_ROW, { skip }),
    sites: useListSitesQuery(FIRST_ROW, { skip }),
    checkpoints: useListCheckpointsQuery(FIRST_ROW, { skip }),
    routes: useListRoutesQuery(FIRST_ROW, { skip }),
    guards: useListUsersQuery({ ...FIRST_ROW, role: 'guard' }, { skip }),
  });
  if (skip || !data) return null;

  const [client] = data.clients.items;
  const [site] = data.sites.items;
  const [checkpoint] = data.checkpoints.items;
  const [route] = data.routes.items;
  const [guard] = data.guards.items;

  // A step's `target` is falsy until the step that it depends on is done.
  return [
    { name: 'client', isDone: Boolean(client), target: ['Clients'] },
    {
      name: 'site',
      isDone: Boolean(site),
      target: client && ['SiteForm', { clientId: client.id }],
    },
    {
      name: 'checkpoint',
      isDone: Boolean(checkpoint),
      target: site && ['SiteDetail', { siteId: site.id }],
    },
    {
      name: 'route',
      isDone: Boolean(route),
      target: checkpoint && ['RouteForm', { siteId: checkpoint.site_id }],
    },
    { name: 'guard', isDone: Boolean(guard), target: ['StaffInvite', { role: 'guard' }] },
    {
      name: 'shift',
      isDone: false,
      target: site && getShiftTarget(shifts, site),
    },
  ];
}
