import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, EmptyState, Screen, VirtualList } from '../../components';
import { getPreviewOutcome, getRowGroup } from '../../lib/imports';
import { useTheme } from '../../theme';

import { ImportResult } from './ImportResult';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';
import { useImportPreview } from './useImportPreview';

const REFUSAL_STATUSES = [413, 422];

function PreviewBody({ kind, importState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileName, preview, error, reloadPreview } = importState;
  const getSectionTitle = useCallback((row) => t(`imports.groups.${getRowGroup(row)}`), [t]);

  if (REFUSAL_STATUSES.includes(error?.status)) {
    const title = t('imports.preview.refused');
    return (
      <EmptyState icon="document-outline" tone="danger" title={title} message={error.message} />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('imports.preview.failed')}
        message={error.message}
        actionLabel={t('common.retry')}
        onAction={reloadPreview}
      />
    );
  }
  if (!preview) {
    const title = t('imports.preview.loading');
    return (
      <EmptyState icon="document-text-outline" title={title} message={fileName}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      </EmptyState>
    );
  }
  return (
    <VirtualList
      items={preview.rows}
      getKey={(row) => row.line_number}
      getSectionTitle={getSectionTitle}
      header={<PreviewSummary kind={kind} importState={importState} />}
      renderItem={(row) => <PreviewRow row={row} />}
    />
  );
}

export function ImportPreviewScreen({ route }) {
  const { kind, file } = route.params;
  const { t } = useTranslation();
  const importState = useImportPreview(kind, file);
  const { preview, error, result, confirmImport, replaceFile } = importState;
  if (result) return <ImportResult kind={kind} result={result} />;

  const action =
    preview && getPreviewOutcome(preview) === 'ready' ? (
      <Button
        label={t(`imports.kinds.${kind}.confirm`, { count: preview.new_count })}
        onPress={confirmImport}
      />
    ) : (
      <Button variant="secondary" label={t('imports.chooseAnotherFile')} onPress={replaceFile} />
    );
  return (
    <Screen
      title={t('imports.preview.title')}
      isScrollable={!preview}
      footer={(preview || error) && action}
    >
      <PreviewBody kind={kind} importState={importState} />
    </Screen>
  );
}
