import { useState } from 'react';

import { Chip, ChipRow, Input, Note, Row, Section } from './controls';
import { groupItems } from './groupItems';
import { useServerList } from './useServerList';

function createTagUid() {
  const serialNumber = Math.floor(Math.random() * 2 ** 48);
  return `04${serialNumber.toString(16).padStart(12, '0')}`.toUpperCase();
}

export function TagsTab({ simulator, onDone }) {
  const checkpoints = useServerList(simulator, '/dev/checkpoints');
  const [filterText, setFilterText] = useState('');
  const matchingCheckpoints = checkpoints.filter(({ name, site_name: siteName }) =>
    `${siteName} ${name}`.toLowerCase().includes(filterText.toLowerCase()),
  );

  function present({ lat, lng, nfcUid, qrCode }) {
    if (lat !== undefined) simulator.setPosition({ lat, lng });
    if (nfcUid) simulator.presentNfcTag(nfcUid);
    if (qrCode) simulator.presentQrCode(qrCode);
    onDone();
  }

  return (
    <>
      <Note>The current or next scan reads the tag. The phone moves to its checkpoint.</Note>
      <ChipRow>
        <Chip label="New NFC tag" onPress={() => present({ nfcUid: createTagUid() })} />
        <Chip label="Bank card" onPress={() => present({ nfcUid: '08A1B2C3' })} />
        <Chip label="Unknown QR code" onPress={() => present({ qrCode: 'unknown-code' })} />
      </ChipRow>
      <Input label="Filter checkpoints" value={filterText} onChangeText={setFilterText} />
      {groupItems(matchingCheckpoints, 'site_name').map(([siteName, siteCheckpoints]) => (
        <Section key={siteName} title={siteName}>
          {siteCheckpoints.map(({ name, lat, lng, nfc_uid: nfcUid, qr_code: qrCode }) => (
            <Row key={qrCode} title={name}>
              <Chip label="Go here" onPress={() => present({ lat, lng })} />
              {nfcUid ? <Chip label="NFC" onPress={() => present({ lat, lng, nfcUid })} /> : null}
              <Chip label="QR" onPress={() => present({ lat, lng, qrCode })} />
            </Row>
          ))}
        </Section>
      ))}
    </>
  );
}
