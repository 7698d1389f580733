import { ShiftFormScreen } from './form/ShiftFormScreen';
import { ScheduleScreen } from './ScheduleScreen';

const roles = ['admin', 'supervisor'];

export const scheduleScreens = {
  Schedule: { component: ScheduleScreen, roles },
  ShiftForm: { component: ShiftFormScreen, roles },
};
