import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForegroundValue } from '../../hooks/useForegroundValue';
import { useServices } from '../../hooks/useServices';

/**
 * Reads one tag at a time, by NFC or the camera.
 *
 * @param {{ onTag: (method: 'nfc' | 'qr', value: string) => void, onFailure: () => void }} handlers
 * @returns `mode` is `idle`, `nfc`, `qr` or `cameraDenied`.
 */
export function useTagReader({ onTag, onFailure }) {
  const { t } = useTranslation();
  const { nfc, camera } = useServices();
  const nfcStatus = useForegroundValue(nfc.getStatus);
  const [mode, setMode] = useState('idle');
  // The camera reports a code on every frame, also before the next render has closed it.
  const isAwaitingQrCodeRef = useRef(false);
  // The tour can change while a read is waiting for its tag.
  const onTagRef = useRef(onTag);
  useEffect(() => {
    onTagRef.current = onTag;
  });

  const stopReading = useCallback(() => {
    isAwaitingQrCodeRef.current = false;
    setMode('idle');
  }, []);

  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  useEffect(() => {
    if (mode !== 'nfc') return undefined;
    return () => void nfc.cancelRead();
  }, [mode, nfc]);

  async function readNfcTag() {
    setMode('nfc');
    try {
      const uid = await nfc.readTagUid(t('tours.nfc.prompt'));
      if (uid) await onTagRef.current('nfc', uid);
    } catch {
      onFailure();
    } finally {
      setMode((currentMode) => (currentMode === 'nfc' ? 'idle' : currentMode));
    }
  }

  async function openCamera() {
    const isGranted = (await camera.requestPermission()) === 'granted';
    isAwaitingQrCodeRef.current = isGranted;
    setMode(isGranted ? 'qr' : 'cameraDenied');
  }

  function handleQrCode(value) {
    if (!isAwaitingQrCodeRef.current) return;
    stopReading();
    onTag('qr', value);
  }

  return { mode, nfcStatus, readNfcTag, openCamera, handleQrCode, stopReading };
}
