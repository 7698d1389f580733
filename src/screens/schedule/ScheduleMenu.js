import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { UnconfirmedSheet } from './UnconfirmedSheet';

export function ScheduleMenu({ state: { schedule, summary, setDate }, actions }) {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const unconfirmedCount = summary.unconfirmedShifts.length;

  const menuActions = [
    { label: t('schedule.menu.today'), icon: 'today-outline', onPress: () => setDate(getToday()) },
    {
      label: t('schedule.unconfirmed.title'),
      description: t('schedule.unconfirmed.count', { count: unconfirmedCount }),
      icon: 'hourglass-outline',
      onPress: () => setOpenSheet('unconfirmed'),
    },
    {
      label: t('schedule.menu.copyPrevious'),
      description: t('schedule.menu.copyHint'),
      icon: 'arrow-redo-outline',
      onPress: actions.copyPreviousWeek,
    },
    {
      label: t('schedule.menu.copyToNext'),
      description: t('schedule.menu.copyHint'),
      icon: 'copy-outline',
      isDisabled: summary.shiftCount === 0,
      onPress: actions.copyToNextWeek,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        badgeCount={unconfirmedCount}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={t('schedule.title')} actions={menuActions} onClose={closeSheet} />
      )}
      {openSheet === 'unconfirmed' && (
        <UnconfirmedSheet
          shifts={summary.unconfirmedShifts}
          schedule={schedule}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
