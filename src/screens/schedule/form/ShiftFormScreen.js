import { useTranslation } from 'react-i18next';

import { useGetShiftQuery } from '../../../api/generated/endpoints';
import { FormLoader } from '../../../components';

import { ShiftEditor } from './ShiftEditor';

/** Takes the route parameter `shiftId` to edit a shift, or `initialValues` to prefill a new one. */
export function ShiftFormScreen({ route }) {
  const { t } = useTranslation();
  const { shiftId, initialValues } = route.params ?? {};
  const query = useGetShiftQuery({ shiftId }, { skip: !shiftId });
  const reloadShift = () => query.refetch().unwrap();

  if (!shiftId) return <ShiftEditor initialValues={initialValues} />;
  return (
    <FormLoader title={t('schedule.form.editTitle')} query={{ ...query, data: query.currentData }}>
      {(shift) => <ShiftEditor key={shiftId} shift={shift} reloadShift={reloadShift} />}
    </FormLoader>
  );
}
