import { LateCheckOutScreen } from './LateCheckOutScreen';
import { LocationDeniedScreen } from './LocationDeniedScreen';
import { MyShiftsScreen } from './MyShiftsScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';

const roles = ['guard'];

export const shiftsScreens = {
  MyShifts: { component: MyShiftsScreen, roles },
  ShiftDetail: { component: ShiftDetailScreen, roles },
  LocationDenied: { component: LocationDeniedScreen, roles, presentation: 'modal' },
  LateCheckOut: { component: LateCheckOutScreen, roles, presentation: 'modal' },
};
