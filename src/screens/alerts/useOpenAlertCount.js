import { useGetAlertOverviewQuery } from '../../api/generated/endpoints';

export function useOpenAlertCount() {
  return useGetAlertOverviewQuery().data?.open_count;
}
