import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListItem, Section } from '../../components';

import { ShiftRow } from './ShiftRow';
import { useDescribeShift } from './useDescribeShift';
import { useOpenShifts } from './useOpenShifts';

export function OpenShiftsSection() {
  const { t } = useTranslation();
  const { describeShift } = useDescribeShift();
  const { shifts, hiddenCount, needsApproval, showAll, takeShift } = useOpenShifts();
  if (shifts.length === 0) return null;

  return (
    <Section
      title={t('staffing.open.title')}
      hint={needsApproval ? t('staffing.open.approvalHint') : undefined}
    >
      <ListCard>
        {shifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            action={
              <Button
                variant="secondary"
                size="small"
                label={t('staffing.open.take')}
                accessibilityLabel={`${t('staffing.open.take')}: ${describeShift(shift)}`}
                onPress={() => takeShift(shift)}
              />
            }
          />
        ))}
        {hiddenCount > 0 && (
          <ListItem
            title={t('staffing.open.showMore', { number: hiddenCount })}
            titleColor="primary"
            hasChevron={false}
            onPress={showAll}
          />
        )}
      </ListCard>
    </Section>
  );
}
