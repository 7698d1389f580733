import { DeletionRequestsScreen } from './DeletionRequestsScreen';
import { StaffDetailScreen } from './StaffDetailScreen';
import { StaffInviteScreen } from './StaffInviteScreen';
import { StaffScreen } from './StaffScreen';

const roles = ['admin', 'supervisor'];

export const staffScreens = {
  Staff: { component: StaffScreen, roles },
  StaffDetail: { component: StaffDetailScreen, roles },
  StaffInvite: { component: StaffInviteScreen, roles, presentation: 'modal' },
  DeletionRequests: { component: DeletionRequestsScreen, roles: ['admin'] },
};
