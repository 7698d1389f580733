import { useTranslation } from 'react-i18next';

import { Pill, Row } from '../../components';

/** What is special about an entry: why it is not counted, its open flags, and an edit. */
export function EntryPills({ entry }) {
  const { t } = useTranslation();
  const isCounted = entry.state === 'counted';
  const flags = entry.needs_review ? entry.flags : [];
  // The overdue flag already says what these two states would.
  const isStateImplied =
    entry.state !== 'correction_pending' && flags.includes('check_out_overdue');
  if (isCounted && flags.length === 0 && !entry.edited_by) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {!isCounted && !isStateImplied && (
        <Pill
          tone={entry.state === 'open' ? 'success' : 'warning'}
          hasDot={entry.state === 'open'}
          label={t(`timesheets.states.${entry.state}.label`)}
        />
      )}
      {flags.map((flag) => (
        <Pill key={flag} tone="warning" label={t(`timesheets.flags.${flag}.label`)} />
      ))}
      {entry.edited_by ? <Pill label={t('timesheets.edited')} /> : null}
    </Row>
  );
}
