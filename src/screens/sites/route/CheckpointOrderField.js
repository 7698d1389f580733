import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Card, Field, IconTile, Pill, Text, Touchable } from '../../../components';
import { moveItem, repeatsPrevious } from '../../../lib/checkpointOrder';
import { useStyles } from '../../../theme';
import { AddItem } from '../AddItem';

import { AddCheckpointsSheet } from './AddCheckpointsSheet';
import { SortableList } from './SortableList';

function StopRow({ number, checkpoint, isRepeat, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={t('sites.route.stop', { number, name: checkpoint.name })}
      onPress={onPress}
      style={styles.stop}
    >
      <IconTile text={number} size="sm" tone={isRepeat ? 'danger' : 'primary'} isRound />
      <Text variant="headline" numberOfLines={1} style={styles.stopName}>
        {checkpoint.name}
      </Text>
      {isRepeat && <Pill tone="danger" label={t('sites.route.repeat')} />}
      {!checkpoint.active && <Pill label={t('sites.checkpoint.inactive')} />}
    </Touchable>
  );
}

function StopActions({ title, index, stopCount, onMove, onRemove, onClose }) {
  const { t } = useTranslation();
  const lastIndex = stopCount - 1;
  const moves = [
    { label: t('sites.route.moveToStart'), icon: 'push-outline', toIndex: 0, isOffered: index > 1 },
    { label: t('sites.route.moveUp'), icon: 'arrow-up', toIndex: index - 1, isOffered: index > 0 },
    {
      label: t('sites.route.moveDown'),
      icon: 'arrow-down',
      toIndex: index + 1,
      isOffered: index < lastIndex,
    },
    {
      label: t('sites.route.moveToEnd'),
      icon: 'download-outline',
      toIndex: lastIndex,
      isOffered: index < lastIndex - 1,
    },
  ];
  const actions = [
    ...moves
      .filter(({ isOffered }) => isOffered)
      .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => onMove(index, toIndex) })),
    {
      label: t('sites.route.removeStop'),
      icon: 'remove-circle-outline',
      isDestructive: true,
      onPress: onRemove,
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}

export function CheckpointOrderField({ name, checkpoints }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [isAdding, setIsAdding] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(null);
  // A checkpoint can be deleted on another phone while this form is open.
  const stops = field.value.map((id) => checkpoints.find((item) => item.id === id)).filter(Boolean);
  const stopIds = stops.map(({ id }) => id);
  const moveStop = (fromIndex, toIndex) => field.onChange(moveItem(stopIds, fromIndex, toIndex));

  return (
    <Field
      label={t('sites.route.order')}
      hint={stops.length > 0 && t('sites.route.orderHint')}
      error={fieldState.error}
    >
      <Card isPadded={false} gap="none">
        <SortableList
          items={stops}
          onMove={moveStop}
          renderItem={(checkpoint, index) => (
            <StopRow
              number={index + 1}
              checkpoint={checkpoint}
              isRepeat={repeatsPrevious(stopIds, index)}
              onPress={() => setSelectedIndex(index)}
            />
          )}
        />
        <AddItem title={t('sites.route.addCheckpoints')} onPress={() => setIsAdding(true)} />
      </Card>
      {isAdding && (
        <AddCheckpointsSheet
          checkpoints={checkpoints.filter((checkpoint) => checkpoint.active)}
          routeCheckpointIds={stopIds}
          onAdd={(addedIds) => field.onChange([...stopIds, ...addedIds])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {stops[selectedIndex] && (
        <StopActions
          title={stops[selectedIndex].name}
          index={selectedIndex}
          stopCount={stops.length}
          onMove={moveStop}
          onRemove={() => field.onChange(stopIds.filter((_, index) => index !== selectedIndex))}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Field>
  );
}

const createStyles = ({ size, spacing }) => ({
  stop: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg + spacing.xs,
  },
  stopName: { flex: 1 },
});
