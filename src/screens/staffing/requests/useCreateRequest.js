import { useTranslation } from 'react-i18next';

import { useCreateShiftRequestMutation } from '../../../api/generated/endpoints';
import { useToast } from '../../../components';

/** Returns `createRequest(fields)`, which lets an API error propagate to the form. */
export function useCreateRequest(kind, shift) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createShiftRequest] = useCreateShiftRequestMutation();
  return async (fields) => {
    await createShiftRequest({ body: { kind, shift_id: shift.id, ...fields } }).unwrap();
    showToast(t(`staffing.change.${kind}.sent`));
  };
}
