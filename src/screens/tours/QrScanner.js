import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../theme';

import { createStyles } from './QrScanner.styles';

export function QrScanner({ onScan }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const styles = useStyles(createStyles);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      <camera.QrScannerView isTorchOn={isTorchOn} onScan={onScan} style={StyleSheet.absoluteFill} />
      <Text variant="subhead" color="onHero" align="center" style={styles.hint}>
        {t('tours.qr.hint')}
      </Text>
      <View style={styles.target} />
      <Button
        size="small"
        variant="onHero"
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? t('tours.qr.torchOff') : t('tours.qr.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}
