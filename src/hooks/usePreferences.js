import { useDispatch, useSelector } from 'react-redux';

import { setLanguage, setTheme } from '../store/preferencesSlice';

/** `theme` is `system`, `light` or `dark`. A null `language` follows the device. */
export function usePreferences() {
  const dispatch = useDispatch();
  const { theme, language } = useSelector((state) => state.preferences);
  return {
    theme,
    language,
    setTheme: (nextTheme) => dispatch(setTheme(nextTheme)),
    setLanguage: (nextLanguage) => dispatch(setLanguage(nextLanguage)),
  };
}
