import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../components';

/** A label and its value. With `previousValue`, it shows the change from one to the other. */
export function ValueRow({ label, value, previousValue }) {
  const { t } = useTranslation();
  const changeLabel = previousValue && t('timesheets.change', { label, previousValue, value });
  return (
    <Row justify="space-between" wrap accessible role="group" aria-label={changeLabel}>
      <Text color="muted">{label}</Text>
      <Row gap="xs" wrap>
        {previousValue ? (
          <>
            <Text color="muted" isStruck>
              {previousValue}
            </Text>
            <Icon name="arrow-forward" size="xs" color="muted" />
          </>
        ) : null}
        <Text weight="semibold">{value}</Text>
      </Row>
    </Row>
  );
}
