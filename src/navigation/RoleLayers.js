import { useLanguageSync } from './useLanguageSync';

/** What runs behind, or is drawn above, every signed-in screen. */
export function RoleLayers() {
  useLanguageSync();
  return null;
}
