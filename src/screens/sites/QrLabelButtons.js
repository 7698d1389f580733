import { Button, Row } from '../../components';

import { useQrLabels } from './useQrLabels';

export function QrLabelButtons({ site, checkpoints, printLabel, shareLabel }) {
  const { printLabels, shareLabels } = useQrLabels(site, checkpoints);
  return (
    <Row>
      <Button
        flex
        size="small"
        variant="secondary"
        icon="print-outline"
        label={printLabel}
        onPress={printLabels}
      />
      <Button
        flex
        size="small"
        variant="secondary"
        icon="share-outline"
        label={shareLabel}
        onPress={shareLabels}
      />
    </Row>
  );
}
