import { useTranslation } from 'react-i18next';

import { Banner, Button, Intro, QueryState, Screen, Skeleton } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { DeletionEffects } from '../staff/DeletionEffects';

import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { query, requestDeletion, withdrawRequest } = useDeleteAccount();
  const requestedAt = query.data?.requested_at;

  const action = requestedAt ? (
    <Button variant="secondary" label={t('settings.deletion.withdraw')} onPress={withdrawRequest} />
  ) : (
    <Button variant="danger" label={t('settings.deletion.request')} onPress={requestDeletion} />
  );

  return (
    <Screen title={t('settings.deletion.title')} footer={query.data && action}>
      <QueryState query={query} skeleton={<Skeleton hasHero rowCount={2} />}>
        {() => (
          <>
            <Intro
              icon="person-remove-outline"
              tone="danger"
              title={t('settings.deletion.heading')}
              message={t('settings.deletion.message')}
            />
            {requestedAt && (
              <Banner
                tone="warning"
                icon="hourglass-outline"
                message={t('settings.deletion.pending', { date: formatDate(requestedAt) })}
              />
            )}
            <DeletionEffects />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
