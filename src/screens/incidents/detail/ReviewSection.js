import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Button,
  Card,
  CardHeading,
  FormSheet,
  IconTile,
  ListCard,
  ListItem,
  Section,
  SegmentedControl,
  Stack,
  TextField,
  useAppForm,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { INCIDENT_STATUSES } from '../../../lib/incidents';
import { MAX_LENGTH, optionalText } from '../../../lib/validation';

import { useIncidentReview } from './useIncidentReview';

const noteSchema = object({ admin_note: optionalText(MAX_LENGTH.description) });

function NoteSheet({ note, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { admin_note: note ?? '' },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('incidents.review.internalNote')}
      subtitle={t('incidents.review.noteHint')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField multiline autoFocus name="admin_note" label={t('incidents.review.note')} />
    </FormSheet>
  );
}

function ReleaseCard({ incident: { released, released_at: releasedAt }, onRelease, onWithdraw }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const releaseText = releasedAt ? formatDateTime(releasedAt) : t('incidents.review.automatic');
  return (
    <Card>
      <CardHeading
        leading={
          <IconTile
            icon={released ? 'eye-outline' : 'eye-off-outline'}
            tone={released ? 'success' : 'neutral'}
          />
        }
        title={released ? t('incidents.review.released') : t('incidents.review.notReleased')}
        subtitle={released ? releaseText : t('incidents.review.notReleasedHint')}
      />
      {!released && (
        <Button size="small" label={t('incidents.review.release')} onPress={onRelease} />
      )}
      {releasedAt && (
        <Button
          size="small"
          variant="secondary"
          label={t('incidents.review.withdraw')}
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}

export function ReviewSection({ incident }) {
  const { t } = useTranslation();
  const { changeStatus, saveNote, releaseDetails, withdrawRelease } = useIncidentReview(incident);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const note = incident.admin_note;

  return (
    <Section title={t('incidents.review.title')}>
      <Stack>
        <SegmentedControl
          label={t('incidents.status')}
          options={INCIDENT_STATUSES.map((value) => ({
            value,
            label: t(`incidents.statuses.${value}`),
          }))}
          value={incident.status}
          onChange={changeStatus}
        />
        <ListCard>
          <ListItem
            icon="create-outline"
            tone="accent"
            title={note ? t('incidents.review.internalNote') : t('incidents.review.addNote')}
            subtitle={note ?? t('incidents.review.noteHint')}
            subtitleLineCount={8}
            onPress={() => setIsEditingNote(true)}
          />
        </ListCard>
        <ReleaseCard incident={incident} onRelease={releaseDetails} onWithdraw={withdrawRelease} />
      </Stack>
      {isEditingNote && (
        <NoteSheet note={note} onSave={saveNote} onClose={() => setIsEditingNote(false)} />
      )}
    </Section>
  );
}
