import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { useReplaceQrCodeMutation } from '../../../api/generated/endpoints';
import { Button, Card, CardHeading, IconTile, useConfirm, useRunAction } from '../../../components';
import { QR_ERROR_CORRECTION_LEVEL } from '../../../lib/qrSheet';
import { useStyles } from '../../../theme';
import { QrLabelButtons } from '../QrLabelButtons';

const QR_CODE_SIZE = 148;

export function QrCodeCard({ site, checkpoint }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [replaceQrCode] = useReplaceQrCodeMutation();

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
      <CardHeading
        leading={<IconTile icon="qr-code-outline" />}
        title={t('sites.qr.title')}
        subtitle={t('sites.qr.hint')}
      />
      <View accessible role="img" aria-label={t('sites.qr.title')} style={styles.quietZone}>
        <QrCode value={checkpoint.qr_code} size={QR_CODE_SIZE} ecl={QR_ERROR_CORRECTION_LEVEL} />
      </View>
      <QrLabelButtons
        site={site}
        checkpoints={[checkpoint]}
        printLabel={t('sites.qr.print')}
        shareLabel={t('common.share')}
      />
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
