import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useListSwapOptionsQuery } from '../../../api/generated/endpoints';
import {
  EmptyState,
  FormSheet,
  Icon,
  ListCard,
  QueryState,
  Field,
  Skeleton,
  useAppForm,
} from '../../../components';
import { requiredChoice } from '../../../lib/validation';
import { ShiftRow } from '../ShiftRow';
import { useDescribeShift } from '../useDescribeShift';

import { useCreateRequest } from './useCreateRequest';

const schema = object({ swap_shift_id: requiredChoice() });

function SwapOptions({ options }) {
  const { t } = useTranslation();
  const { describeTimes } = useDescribeShift();
  const { field, fieldState } = useController({ name: 'swap_shift_id' });
  return (
    <Field
      label={t('staffing.change.swap.choose')}
      hint={t('staffing.change.swap.hint')}
      error={fieldState.error}
    >
      <ListCard>
        {options.map((option) => {
          const isSelected = option.id === field.value;
          return (
            <ShiftRow
              key={option.id}
              shift={option}
              title={option.guard_name}
              subtitle={`${option.site_name}\n${describeTimes(option)}`}
              role="radio"
              aria-checked={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size="lg"
                  color={isSelected ? 'primary' : 'muted'}
                />
              }
              onPress={() => field.onChange(option.id)}
            />
          );
        })}
      </ListCard>
    </Field>
  );
}

export function SwapSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const { describeShift } = useDescribeShift();
  const query = useListSwapOptionsQuery({ shiftId: shift.id }, { refetchOnMountOrArgChange: true });
  const hasOptions = query.data?.items.length > 0;
  const createRequest = useCreateRequest('swap', shift);
  const form = useAppForm({
    schema,
    defaultValues: { swap_shift_id: '' },
    shouldConfirmDiscard: false,
    async onSubmit(fields) {
      await createRequest(fields);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('staffing.change.swap.title')}
      subtitle={describeShift(shift)}
      submitLabel={t('staffing.change.swap.submit')}
      {...(!hasOptions && { footer: null })}
      onClose={onClose}
    >
      <QueryState query={query} skeleton={<Skeleton rowCount={3} />}>
        {({ items }) =>
          hasOptions ? (
            <SwapOptions options={items} />
          ) : (
            <EmptyState
              icon="swap-horizontal-outline"
              title={t('staffing.change.swap.emptyTitle')}
              message={t('staffing.change.swap.emptyMessage')}
            />
          )
        }
      </QueryState>
    </FormSheet>
  );
}
