import { useTranslation } from 'react-i18next';

import {
  Banner,
  ListCard,
  ListItem,
  Row,
  Section,
  SegmentedControl,
  StatTile,
  SwitchItem,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { getPreviewOutcome, IMPORT_KINDS } from '../../lib/imports';
import { joinDetails } from '../../lib/text';

const OUTCOME_TONES = { invalid: 'danger', unchanged: 'primary', ready: 'success' };
const DATE_ORDERS = ['day_first', 'month_first'];

export function PreviewSummary({ kind, importState }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { fileName, preview, dateOrder, setDateOrder, shouldInvite, setShouldInvite } = importState;
  const outcome = getPreviewOutcome(preview);

  return (
    <>
      <ListCard>
        <ListItem
          icon={IMPORT_KINDS[kind].icon}
          title={fileName}
          subtitle={joinDetails(
            t('imports.preview.rowCount', { count: preview.rows.length }),
            preview.sheet_name && t('imports.preview.sheet', { name: preview.sheet_name }),
          )}
        />
      </ListCard>
      <Row>
        <StatTile
          tone="success"
          value={formatNumber(preview.new_count)}
          label={t('imports.groups.new')}
        />
        <StatTile
          tone="neutral"
          value={formatNumber(preview.existing_count)}
          label={t('imports.groups.existing')}
        />
        <StatTile
          tone={outcome === 'invalid' ? 'danger' : 'neutral'}
          value={formatNumber(preview.invalid_count)}
          label={t('imports.groups.invalid')}
        />
      </Row>
      <Banner
        tone={OUTCOME_TONES[outcome]}
        message={t(`imports.outcomes.${outcome}.message`, { count: preview.invalid_count })}
        detail={t(`imports.outcomes.${outcome}.detail`)}
      />
      {preview.ignored_columns.length > 0 && (
        <Banner
          tone="warning"
          message={t('imports.preview.ignoredColumns', { count: preview.ignored_columns.length })}
          detail={preview.ignored_columns.join(', ')}
        />
      )}
      {(preview.needs_date_order || dateOrder) && (
        <Section title={t('imports.dateOrder.question')}>
          <SegmentedControl
            label={t('imports.dateOrder.question')}
            value={dateOrder}
            onChange={setDateOrder}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`imports.dateOrder.${value}`),
            }))}
          />
        </Section>
      )}
      {kind === 'staff' && outcome === 'ready' && (
        <ListCard>
          <SwitchItem
            title={t('imports.invitations.title')}
            subtitle={t('imports.invitations.hint')}
            value={shouldInvite}
            onChange={setShouldInvite}
          />
        </ListCard>
      )}
    </>
  );
}
