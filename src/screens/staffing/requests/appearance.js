export const KIND_APPEARANCE = {
  take: { icon: 'hand-right-outline', tone: 'success' },
  offer: { icon: 'people-outline', tone: 'primary' },
  swap: { icon: 'swap-horizontal-outline', tone: 'accent' },
  call_off: { icon: 'alert-circle-outline', tone: 'danger' },
};

export const STATUS_TONES = {
  awaiting_colleague: 'primary',
  awaiting_approval: 'warning',
  approved: 'success',
  rejected: 'danger',
  declined: 'danger',
  withdrawn: 'neutral',
  obsolete: 'neutral',
};
