import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, Screen } from '../../components';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { getNextKind, IMPORT_KINDS } from '../../lib/imports';

export function ImportResult({ kind, result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const nextKind = getNextKind(kind);

  return (
    <Screen
      title={t(`imports.kinds.${kind}.title`)}
      footer={
        <>
          {nextKind && (
            <Button
              label={t('imports.result.next', { title: t(`imports.kinds.${nextKind}.title`) })}
              onPress={() => navigation.popTo('ImportKind', { kind: nextKind })}
            />
          )}
          <Button
            variant={nextKind ? 'secondary' : 'primary'}
            label={t(`imports.kinds.${kind}.open`)}
            onPress={() => openRoute(IMPORT_KINDS[kind].route)}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t(`imports.kinds.${kind}.imported`, { count: result.created_count })}
        message={
          result.invitation_count > 0
            ? t('imports.result.invitations', { count: result.invitation_count })
            : t(`imports.kinds.${kind}.nextStep`)
        }
      />
      {result.existing_count > 0 && (
        <Banner message={t('imports.result.existing', { count: result.existing_count })} />
      )}
    </Screen>
  );
}
