import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

function RefreshSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.refreshing')} color={colors.muted} />;
}

export function LargeHeader({ title, eyebrow, actions, isRefreshing }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.largeHeader}>
      <Stack gap="none" flex>
        {eyebrow ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Row>
          <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          {isRefreshing && <RefreshSpinner />}
        </Row>
      </Stack>
      {actions}
    </Row>
  );
}

export function CenteredHeader({ title, eyebrow, actions, isRefreshing, isModal, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs" style={styles.centeredHeader}>
      <Row gap="none" style={styles.side}>
        <IconButton
          variant="plain"
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {isRefreshing && <RefreshSpinner />}
      </Row>
      <Stack gap="none" align="center" style={styles.centeredTitle}>
        <Text role="heading" variant="heading" align="center" numberOfLines={eyebrow ? 1 : 2}>
          {title}
        </Text>
        {eyebrow ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
      </Stack>
      <Row gap="none" justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const createStyles = ({ size, spacing }) => ({
  largeHeader: {
    minHeight: size.scanButton + spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  centeredHeader: { minHeight: size.button + spacing.xs, paddingHorizontal: spacing.xs },
  centeredTitle: { flexShrink: 1, maxWidth: '58%' },
  side: { flexGrow: 1, flexBasis: 0, minWidth: size.minTouchTarget },
});
