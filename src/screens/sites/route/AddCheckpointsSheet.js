import { useTranslation } from 'react-i18next';

import { Button, Icon, ListCard, ListItem, Sheet } from '../../../components';

/** Stays open, so that the whole route can be tapped out in walking order. */
export function AddCheckpointsSheet({ checkpoints, routeCheckpointIds, onAdd, onClose }) {
  const { t } = useTranslation();
  const unusedIds = checkpoints
    .map(({ id }) => id)
    .filter((id) => !routeCheckpointIds.includes(id));

  function describeStops(checkpoint) {
    const stopNumbers = routeCheckpointIds.flatMap((id, index) =>
      id === checkpoint.id ? [index + 1] : [],
    );
    return stopNumbers.length > 0
      ? t('sites.route.stops', { count: stopNumbers.length, numbers: stopNumbers.join(', ') })
      : t('sites.route.notOnRoute');
  }

  return (
    <Sheet
      title={t('sites.route.addCheckpoints')}
      subtitle={t('sites.route.addCheckpointsHint')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('sites.route.addRemaining')}
            isDisabled={unusedIds.length === 0}
            onPress={() => onAdd(unusedIds)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <ListCard>
        {checkpoints.map((checkpoint) => (
          <ListItem
            key={checkpoint.id}
            title={checkpoint.name}
            subtitle={describeStops(checkpoint)}
            icon={unusedIds.includes(checkpoint.id) ? 'flag-outline' : 'checkmark'}
            tone={unusedIds.includes(checkpoint.id) ? 'neutral' : 'success'}
            trailing={<Icon name="add-circle-outline" size="lg" color="primary" />}
            isDisabled={checkpoint.id === routeCheckpointIds.at(-1)}
            onPress={() => onAdd([checkpoint.id])}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
