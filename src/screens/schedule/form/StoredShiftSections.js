import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, ListCard, ListItem } from '../../../components';
import { hasStarted } from '../../../lib/schedule/shifts';

import { ShiftHistory } from './ShiftHistory';
import { ShiftStatus } from './ShiftStatus';
import { useShiftActions } from './useShiftActions';

/** Surrounds a stored shift's fields, its `children`, with its status, commands and history. */
export function StoredShiftSections({ shift, guard, form, onResult, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staffingActions, removalActions } = useShiftActions({
    shift,
    form,
    reportResult: onResult,
  });

  return (
    <>
      <ShiftStatus shift={shift} />
      {(guard || staffingActions.length > 0) && (
        <ListCard>
          {guard && (
            <ListItem
              leading={<Avatar name={guard.full_name} />}
              title={guard.full_name}
              subtitle={t('common.callOrMessage')}
              onPress={() => navigation.navigate('StaffDetail', { userId: guard.id })}
            />
          )}
          {staffingActions.map((action) => (
            <ListItem key={action.title} {...action} />
          ))}
        </ListCard>
      )}
      {hasStarted(shift) && (
        <Banner icon="lock-closed-outline" message={t('schedule.form.started')} />
      )}
      {children}
      {removalActions.length > 0 && (
        <ListCard>
          {removalActions.map((action) => (
            <ListItem
              key={action.title}
              tone="danger"
              titleColor="danger"
              hasChevron={false}
              {...action}
            />
          ))}
        </ListCard>
      )}
      <ShiftHistory shiftId={shift.id} />
    </>
  );
}
