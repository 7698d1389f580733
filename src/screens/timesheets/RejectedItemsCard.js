import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  CardHeading,
  Divider,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { useRejectedItemActions } from './useRejectedItemActions';

const COLLAPSED_ITEM_COUNT = 5;

function RejectedItemRow({ item, onDismiss }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const name = t(`outbox.types.${item.type}`, { defaultValue: t('timesheets.rejected.unknown') });
  return (
    <Row>
      <Stack gap="xxs" flex>
        <Text variant="subhead">
          {joinDetails(name, formatDateTime(item.occurred_at ?? item.received_at))}
        </Text>
        {item.text ? <Text>{item.text}</Text> : null}
        <Text variant="caption" color="danger">
          {item.message}
        </Text>
      </Stack>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t('outbox.dismiss.label', { name })}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

/** One guard's rejected items, in the order in which the phone sent them. */
export function RejectedItemsCard({ group: { name, items }, canDecide }) {
  const { t } = useTranslation();
  const { applyItems, dismissItems } = useRejectedItemActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const count = items.length;

  return (
    <Card>
      <CardHeading
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('timesheets.rejected.count', { count })}
      />
      {listedItems.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <RejectedItemRow
            item={item}
            onDismiss={canDecide && count > 1 ? () => dismissItems([item]) : undefined}
          />
        </Fragment>
      ))}
      {listedItems.length < count && (
        <Button
          size="small"
          variant="plain"
          label={t('timesheets.rejected.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {canDecide && (
        <Row align="stretch">
          <Button
            flex
            size="small"
            variant="secondary"
            label={t('timesheets.rejected.dismissGroup', { count })}
            onPress={() => dismissItems(items)}
          />
          <Button
            flex
            size="small"
            label={t('timesheets.rejected.apply', { count })}
            onPress={() => applyItems(items)}
          />
        </Row>
      )}
    </Card>
  );
}
