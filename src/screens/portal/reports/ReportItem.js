import { useTranslation } from 'react-i18next';

import { IconButton, ListItem, Pill, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../lib/text';

import { useReportActions } from './useReportActions';

export function ReportItem({ report, onShowRevisions }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { openReport, shareReport } = useReportActions();
  const { site_name: site, scan_percent: scanPercent, incident_count: incidentCount } = report;
  const isRequested = report.revision === null;
  const isCorrected = report.revision > 1;

  return (
    <ListItem
      icon={isRequested ? 'calendar-outline' : 'document-text-outline'}
      tone={isRequested ? 'accent' : 'primary'}
      title={site}
      subtitle={joinDetails(
        t('portal.reports.tourCount', { count: report.tour_count }),
        scanPercent !== null && t('portal.reports.scanRate', { value: scanPercent }),
      )}
      onPress={() => openReport(report)}
      action={
        <Row gap="none">
          {onShowRevisions && (
            <IconButton
              variant="plain"
              icon="layers-outline"
              label={t('portal.reports.showRevisions', { site })}
              onPress={onShowRevisions}
            />
          )}
          <IconButton
            variant="plain"
            icon="share-outline"
            label={t('portal.reports.share', { site })}
            onPress={() => shareReport(report)}
          />
        </Row>
      }
    >
      {isRequested && (
        <Text variant="caption" color="muted">
          {`${formatDateTime(report.range_start)} – ${formatDateTime(report.range_end)}`}
        </Text>
      )}
      {(incidentCount > 0 || isCorrected) && (
        <Row gap="xs" wrap>
          {incidentCount > 0 && (
            <Pill
              tone="warning"
              label={t('portal.reports.incidentCount', { count: incidentCount })}
            />
          )}
          {isCorrected && <Pill tone="primary" label={t('portal.reports.corrected')} />}
        </Row>
      )}
    </ListItem>
  );
}
