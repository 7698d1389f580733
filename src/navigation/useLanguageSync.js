import { useEffect } from 'react';

import { useUpdateMeMutation } from '../api/generated/endpoints';
import { useConnection } from '../hooks/useConnection';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { usePreferences } from '../hooks/usePreferences';

/** The server writes notifications and mail in the language that the user chose on the phone. */
export function useLanguageSync() {
  const { language } = usePreferences();
  const isSynced = useCurrentUser().language === language;
  const [updateMe, { originalArgs, isSuccess }] = useUpdateMeMutation();
  // Two phones with different choices must not overwrite each other without end.
  const wasSent = isSuccess && originalArgs.body.language === language;
  const { isLive } = useConnection();

  useEffect(() => {
    if (isLive && !isSynced && !wasSent) updateMe({ body: { language } });
  }, [isLive, isSynced, wasSent, language, updateMe]);
}
