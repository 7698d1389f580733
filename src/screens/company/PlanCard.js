import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Pill } from '../../components';
import { useServices } from '../../hooks/useServices';

function useEntitlements() {
  const { billing, crashReporter } = useServices();
  const [entitlements, setEntitlements] = useState(null);
  useEffect(() => {
    billing.getEntitlements().then(setEntitlements, crashReporter.recordError);
  }, [billing, crashReporter]);
  return entitlements;
}

export function PlanCard() {
  const { t } = useTranslation();
  const entitlements = useEntitlements();
  return (
    <ListCard>
      <ListItem
        icon="ribbon-outline"
        tone="accent"
        title={t('company.plan')}
        subtitle={t('company.planHint')}
        trailing={
          entitlements && (
            <Pill
              tone="accent"
              label={t(`company.plans.${entitlements.plan}`, entitlements.plan)}
            />
          )
        }
      />
    </ListCard>
  );
}
