import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Row, Stack, Text } from '../../components';
import { useStyles } from '../../theme';

export function UploadCard({ upload: { fields, progress, errorMessage }, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="cloud-upload-outline" tone={errorMessage ? 'danger' : 'primary'} />
        <Stack gap="xxs" flex>
          <Text variant="headline" numberOfLines={2}>
            {fields.title}
          </Text>
          <Text variant="caption" color={errorMessage ? 'danger' : 'muted'}>
            {errorMessage ?? t('documents.upload.progress', { percent })}
          </Text>
        </Stack>
      </Row>
      {errorMessage ? (
        <Row>
          <Button
            flex
            size="small"
            variant="secondary"
            label={t('common.cancel')}
            onPress={onDismiss}
          />
          <Button flex size="small" label={t('common.retry')} onPress={onRetry} />
        </Row>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={fields.title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.border },
  bar: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
});
