import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components';

/** Returns the props of the secondary and the primary button: the next steps for the week. */
function listButtonProps(t, { shiftCount, openCount, draftCount }, actions) {
  const addShift = { label: t('schedule.addShift'), onPress: actions.addShift };
  if (shiftCount === 0) {
    return [
      { label: t('schedule.menu.copyPrevious'), onPress: actions.copyPreviousWeek },
      addShift,
    ];
  }
  const fill = {
    icon: 'flash-outline',
    label: t('schedule.fillOpenShifts'),
    onPress: actions.fillOpenShifts,
  };
  const copy = {
    icon: 'copy-outline',
    label: t('schedule.copyWeek'),
    onPress: actions.copyToNextWeek,
  };
  const publish = {
    label: t('schedule.publish.action', { count: draftCount }),
    onPress: actions.publishDrafts,
  };
  return [openCount > 0 ? fill : copy, draftCount > 0 ? publish : addShift];
}

export function ScheduleFooter({ summary, actions }) {
  const { t } = useTranslation();
  const [secondaryProps, primaryProps] = listButtonProps(t, summary, actions);
  return (
    <Row align="stretch">
      <Button size="small" style={styles.button} variant="secondary" {...secondaryProps} />
      <Button size="small" style={styles.button} {...primaryProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Unlike `flex`, this shares the row by the labels' widths, so that a long one needs no wrapping.
  button: { flexGrow: 1, flexShrink: 1 },
});
