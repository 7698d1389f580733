import { useTranslation } from 'react-i18next';

import { ListCard, Sheet, SwitchItem } from '../../components';

import { useOnDuty } from './useOnDuty';

export function DutySheet({ onClose }) {
  const { t } = useTranslation();
  const { isOnDuty, isSaving, setIsOnDuty, shouldStayAwake, setShouldStayAwake } = useOnDuty();

  return (
    <Sheet title={t('operations.duty.title')} onClose={onClose}>
      <ListCard>
        <SwitchItem
          icon="headset-outline"
          tone="success"
          title={t('operations.duty.switch')}
          subtitle={t('operations.duty.switchHint')}
          value={isOnDuty}
          isDisabled={isSaving}
          onChange={setIsOnDuty}
        />
        <SwitchItem
          icon="sunny-outline"
          tone="warning"
          title={t('operations.duty.stayAwake')}
          subtitle={t('operations.duty.stayAwakeHint')}
          value={shouldStayAwake}
          onChange={setShouldStayAwake}
        />
      </ListCard>
    </Sheet>
  );
}
