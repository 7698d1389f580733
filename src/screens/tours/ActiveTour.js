import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '../../components';
import { useServices } from '../../hooks/useServices';

import { QrScanner } from './QrScanner';
import { StepList } from './StepList';

/** The checkpoints, or the camera in their place, so that the footer stays in reach. */
export function ActiveTour({ tour, checkpoints, reader, onCannotScan }) {
  const { t } = useTranslation();
  const { nfc, linking } = useServices();

  if (reader.mode === 'qr') return <QrScanner onScan={reader.handleQrCode} />;

  if (reader.mode === 'cameraDenied') {
    const openSettings = () => {
      reader.stopReading();
      return linking.openSettings();
    };
    return (
      <EmptyState
        tone="warning"
        icon="camera-outline"
        title={t('tours.qr.deniedTitle')}
        message={t('tours.qr.deniedMessage')}
        actionLabel={t('common.openSettings')}
        onAction={openSettings}
      />
    );
  }

  return (
    <>
      {reader.nfcStatus === 'disabled' && (
        <Banner
          tone="warning"
          message={t('tours.nfc.disabled')}
          detail={t('tours.nfc.disabledHint')}
          onPress={() => nfc.openSettings()}
        />
      )}
      {reader.nfcStatus === 'unsupported' && <Banner message={t('tours.nfc.unsupported')} />}
      <StepList tour={tour} checkpoints={checkpoints} onCannotScan={onCannotScan} />
    </>
  );
}
