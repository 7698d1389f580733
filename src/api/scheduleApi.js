import { endpointsApi } from './generated/endpoints';

/** `GET /schedule` also holds sites, guards and leave, so their changes must refetch it too. */
export const scheduleApi = endpointsApi.enhanceEndpoints({
  endpoints: {
    getSchedule: {
      providesTags: ['shifts', 'clients', 'sites', 'users', 'leave-requests', 'company'],
    },
  },
});
