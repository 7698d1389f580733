import { useTranslation } from 'react-i18next';

import { useGetShiftQuery } from '../../../api/generated/endpoints';
import { QueryState, Screen } from '../../../components';

import { ShiftEditor } from './ShiftEditor';

/** Takes the route parameter `shiftId` to edit a shift, or `initialValues` to prefill a new one. */
export function ShiftFormScreen({ route }) {
  const { t } = useTranslation();
  const { shiftId, initialValues } = route.params ?? {};
  const query = useGetShiftQuery({ shiftId }, { skip: !shiftId });

  if (shiftId && !query.currentData) {
    return (
      <Screen title={t('schedule.form.editTitle')}>
        <QueryState query={{ ...query, data: undefined }} />
      </Screen>
    );
  }
  return (
    <ShiftEditor
      key={shiftId}
      shift={query.currentData}
      initialValues={initialValues}
      reloadShift={() => query.refetch().unwrap()}
    />
  );
}
