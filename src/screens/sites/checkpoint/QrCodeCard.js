import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { useReplaceQrCodeMutation } from '../../../api/generated/endpoints';
import {
  Button,
  Card,
  IconTile,
  Row,
  Stack,
  Text,
  useConfirm,
  useRunAction,
} from '../../../components';
import { QR_ERROR_CORRECTION_LEVEL } from '../../../lib/qrSheet';
import { useStyles } from '../../../theme';
import { useQrLabels } from '../useQrLabels';

const QR_CODE_SIZE = 148;

export function QrCodeCard({ site, checkpoint }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [replaceQrCode] = useReplaceQrCodeMutation();
  const { printLabels, shareLabels } = useQrLabels(site, [checkpoint]);

  async function replaceCode() {
    const isConfirmed = await confirm({
      title: t('sites.qr.replaceTitle'),
      message: t('sites.qr.replaceMessage'),
      confirmLabel: t('sites.qr.replaceConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => replaceQrCode({ checkpointId: checkpoint.id }).unwrap(), {
      successMessage: t('sites.qr.replaced'),
    });
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="qr-code-outline" />
        <Stack gap="xxs" flex>
          <Text role="heading" variant="headline">
            {t('sites.qr.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('sites.qr.hint')}
          </Text>
        </Stack>
      </Row>
      <View accessible role="img" aria-label={t('sites.qr.title')} style={styles.quietZone}>
        <QrCode value={checkpoint.qr_code} size={QR_CODE_SIZE} ecl={QR_ERROR_CORRECTION_LEVEL} />
      </View>
      <Row>
        <Button
          flex
          size="small"
          variant="secondary"
          icon="print-outline"
          label={t('sites.qr.print')}
          onPress={printLabels}
        />
        <Button
          flex
          size="small"
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          onPress={shareLabels}
        />
      </Row>
      <Button size="small" variant="plain" label={t('sites.qr.replace')} onPress={replaceCode} />
    </Card>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
});
