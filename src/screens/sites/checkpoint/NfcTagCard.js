import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  CardHeading,
  IconTile,
  Pill,
  Row,
  Stack,
  Text,
} from '../../../components';

import { useNfcBinding } from './useNfcBinding';

function formatUid(uid) {
  return uid.match(/../g).join(':');
}

function ReadingCard({ onCancel }) {
  const { t } = useTranslation();
  return (
    <Card variant="hero">
      <Stack align="center">
        <IconTile icon="radio-outline" tone="inverse" size="xl" isRound />
        <Text variant="heading" color="onHero" align="center" aria-live="polite">
          {t('sites.nfc.prompt')}
        </Text>
      </Stack>
      <Button variant="onHeroSecondary" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

export function NfcTagCard({ checkpoint }) {
  const { t } = useTranslation();
  const { isReading, failureMessage, bindTag, removeTag, cancelRead } = useNfcBinding(checkpoint);
  const uid = checkpoint.nfc_uid;
  if (isReading) return <ReadingCard onCancel={cancelRead} />;

  return (
    <Card>
      <CardHeading
        leading={<IconTile icon="radio-outline" tone={uid ? 'success' : 'neutral'} />}
        title={t('sites.nfc.title')}
        subtitle={uid ? formatUid(uid) : t('sites.nfc.unboundHint')}
        trailing={uid ? <Pill tone="success" label={t('sites.nfc.bound')} /> : null}
      />
      {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
      {uid ? (
        <Row>
          <Button
            flex
            size="small"
            variant="secondary"
            label={t('sites.nfc.replace')}
            onPress={bindTag}
          />
          <Button
            flex
            size="small"
            variant="secondary"
            label={t('sites.nfc.remove')}
            onPress={removeTag}
          />
        </Row>
      ) : (
        <Button label={t('sites.nfc.bind')} onPress={bindTag} />
      )}
    </Card>
  );
}
