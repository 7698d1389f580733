export const APPEARANCE_BY_TYPE = {
  vacation: { icon: 'sunny-outline', tone: 'accent' },
  sick: { icon: 'medkit-outline', tone: 'warning' },
  other: { icon: 'calendar-clear-outline', tone: 'neutral' },
};

export const TONE_BY_STATUS = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
