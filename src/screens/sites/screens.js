import { CheckpointDetailScreen } from './checkpoint/CheckpointDetailScreen';
import { CheckpointFormScreen } from './checkpoint/CheckpointFormScreen';
import { ClientDetailScreen } from './client/ClientDetailScreen';
import { ClientsScreen } from './client/ClientsScreen';
import { RouteFormScreen } from './route/RouteFormScreen';
import { SiteDetailScreen } from './site/SiteDetailScreen';
import { SiteFormScreen } from './site/SiteFormScreen';

const roles = ['admin', 'supervisor'];

export const sitesScreens = {
  Clients: { component: ClientsScreen, roles },
  ClientDetail: { component: ClientDetailScreen, roles },
  SiteDetail: { component: SiteDetailScreen, roles },
  SiteForm: { component: SiteFormScreen, roles },
  CheckpointDetail: { component: CheckpointDetailScreen, roles },
  CheckpointForm: { component: CheckpointFormScreen, roles },
  RouteForm: { component: RouteFormScreen, roles },
};
