import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  Row,
  Screen,
  Section,
  SegmentedControl,
  Stack,
  Text,
} from '../../components';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '../../lib/imports';
import { SPREADSHEET_MIME_TYPES } from '../../lib/spreadsheets';

import { useImportFiles } from './useImportFiles';

function ColumnList({ label, names }) {
  return (
    <Stack gap="xxs">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="headline">{names}</Text>
    </Stack>
  );
}

export function ImportKindScreen({ navigation, route }) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { pickFile, shareTemplate, shareExport } = useImportFiles(kind);
  const [format, setFormat] = useState('xlsx');
  const openPreview = (file) => navigation.navigate('ImportPreview', { kind, file });

  return (
    <Screen
      title={t(`imports.kinds.${kind}.title`)}
      footer={
        <Button
          icon="document-attach-outline"
          label={t('imports.chooseFile')}
          onPress={() => pickFile(openPreview)}
        />
      }
    >
      <Section
        title={t('imports.columns.title')}
        hint={t('imports.columns.hint', { size: MAX_IMPORT_MEGABYTES, rows: MAX_IMPORT_ROW_COUNT })}
      >
        <Card>
          <ColumnList
            label={t('imports.columns.required')}
            names={t(`imports.kinds.${kind}.required`)}
          />
          <ColumnList
            label={t('imports.columns.optional')}
            names={t(`imports.kinds.${kind}.optional`)}
          />
          <Divider />
          <Text color="muted">{t(`imports.kinds.${kind}.help`)}</Text>
        </Card>
      </Section>
      <Section title={t('imports.share.title')}>
        <Card>
          <Text color="muted">{t(`imports.kinds.${kind}.export`)}</Text>
          <SegmentedControl
            label={t('imports.share.format')}
            value={format}
            onChange={setFormat}
            options={Object.keys(SPREADSHEET_MIME_TYPES).map((value) => ({
              value,
              label: t(`imports.share.formats.${value}`),
            }))}
          />
          <Row>
            <Button
              flex
              variant="secondary"
              icon="grid-outline"
              label={t('imports.share.template')}
              onPress={() => shareTemplate(format)}
            />
            <Button
              flex
              variant="secondary"
              icon="share-outline"
              label={t('imports.share.export')}
              onPress={() => shareExport(format)}
            />
          </Row>
        </Card>
      </Section>
    </Screen>
  );
}
