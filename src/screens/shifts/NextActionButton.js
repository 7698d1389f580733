import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useDuty } from '../../hooks/useDuty';
import { findById } from '../../lib/fieldRecords';
import { useStartTour } from '../tours/useStartTour';

import { useShiftActions } from './useShiftActions';

const ICONS = {
  checkIn: 'log-in-outline',
  moveToShift: 'arrow-forward',
  checkOut: 'log-out-outline',
  endBreak: 'play',
  startTour: 'walk',
  continueTour: 'walk',
  view: 'calendar-outline',
};

/** Performs a result of `getNextAction`. Further props go to the Button. */
export function NextActionButton({ action, shift, nextShift, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshot } = useDuty();
  const { checkIn, checkOut, endBreak } = useShiftActions();
  const startTour = useStartTour();

  async function startShiftTour() {
    const route = findById(snapshot.routes, shift.route_id);
    // Without a route of its own, the Tour screen offers those of the site.
    if (!route || (await startTour(shift, route))) navigation.navigate('Tour');
  }

  const handlers = {
    checkIn: () => checkIn(shift),
    moveToShift: () => checkIn(nextShift),
    checkOut,
    endBreak,
    startTour: startShiftTour,
    continueTour: () => navigation.navigate('Tour'),
    view: () => navigation.navigate('ShiftDetail', { shiftId: shift.id }),
  };

  return (
    <Button
      label={t(`shifts.actions.${action}`)}
      icon={ICONS[action]}
      onPress={handlers[action]}
      {...buttonProps}
    />
  );
}
