/** In the order of the form. */
export const CATEGORY_ICONS = {
  theft: 'bag-handle-outline',
  damage: 'hammer-outline',
  intrusion: 'footsteps-outline',
  fire: 'flame-outline',
  medical: 'medkit-outline',
  other: 'ellipsis-horizontal',
};

export const SEVERITY_TONES = { 1: 'primary', 2: 'warning', 3: 'danger' };
