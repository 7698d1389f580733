import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';

import { ScanFeedback } from './ScanFeedback';

/** The large button uses NFC where phone and checkpoint have it; the small one the other method. */
export function ScanControls({ reader, checkpoint, feedback }) {
  const { t } = useTranslation();
  const isNfcReady = reader.nfcStatus === 'ready';
  // The read is not awaited, because a busy button could not cancel it.
  const nfcButton = {
    icon: 'radio-outline',
    label: t('tours.nfc.action'),
    onPress: () => void reader.readNfcTag(),
  };
  const qrButton = {
    icon: 'qr-code-outline',
    label: t('tours.qr.action'),
    onPress: reader.openCamera,
  };
  const prefersNfc = isNfcReady && Boolean(checkpoint.nfc_digest);
  const isIdle = reader.mode === 'idle';
  const isNfcChosen = isIdle ? prefersNfc : reader.mode === 'nfc';

  return (
    <>
      {isIdle && feedback && <ScanFeedback {...feedback} />}
      {reader.mode === 'nfc' && <ScanFeedback tone="primary" title={t('tours.nfc.prompt')} />}
      <Row>
        {isIdle ? (
          <Button
            flex
            size="large"
            icon={prefersNfc ? 'scan' : qrButton.icon}
            label={t('tours.scan')}
            onPress={(prefersNfc ? nfcButton : qrButton).onPress}
          />
        ) : (
          <Button
            flex
            size="large"
            variant="secondary"
            label={t('common.cancel')}
            onPress={reader.stopReading}
          />
        )}
        {isNfcReady && (
          <Button
            isIconOnly
            size="large"
            variant="secondary"
            {...(isNfcChosen ? qrButton : nfcButton)}
          />
        )}
      </Row>
    </>
  );
}
