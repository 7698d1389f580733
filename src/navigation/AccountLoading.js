import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, ErrorState, Skeleton } from '../components';
import { useSession } from '../hooks/useSession';
import { useStyles } from '../theme';

/** Shown after a sign-in, until the user and the company have been fetched for the first time. */
export function AccountLoading({ queries }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { signOut } = useSession();
  const error = queries.find((query) => query.error)?.error;
  const refetchAll = () => Promise.all(queries.map((query) => query.refetch()));

  return (
    <SafeAreaView style={styles.screen}>
      {error ? (
        <>
          <ErrorState error={error} onRetry={refetchAll} />
          <Button variant="plain" label={t('shell.signOut')} onPress={signOut} />
        </>
      ) : (
        <Skeleton />
      )}
    </SafeAreaView>
  );
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});
