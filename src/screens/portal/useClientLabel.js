import { useTranslation } from 'react-i18next';

import { useGetClientQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Says whose sites the portal shows: a client user's own client, or all clients for a planner. */
export function useClientLabel() {
  const { t } = useTranslation();
  const { client_id: clientId } = useCurrentUser();
  const { data: client } = useGetClientQuery({ clientId }, { skip: !clientId });
  return clientId ? client?.name : t('portal.allClients');
}
