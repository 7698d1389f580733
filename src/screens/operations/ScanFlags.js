import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../../components';

export function ScanFlags({ flags }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {flags.map((flag) => (
        <Pill key={flag} tone="warning" label={t(`operations.flags.${flag}`)} />
      ))}
    </Row>
  );
}
