import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Pill, Section } from '../../../components';
import { AddItem } from '../AddItem';
import { QrLabelButtons } from '../QrLabelButtons';

export function SiteCheckpoints({ site, checkpoints, canAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeCheckpoints = checkpoints.filter((checkpoint) => checkpoint.active);
  if (!canAdd && checkpoints.length === 0) return null;

  return (
    <Section title={t('sites.site.checkpoints')}>
      <ListCard>
        {checkpoints.map((checkpoint) => (
          <ListItem
            key={checkpoint.id}
            title={checkpoint.name}
            subtitle={
              checkpoint.nfc_uid ? t('sites.checkpoint.nfcAndQr') : t('sites.checkpoint.qrOnly')
            }
            icon={checkpoint.nfc_uid ? 'radio-outline' : 'qr-code-outline'}
            tone={checkpoint.active ? 'success' : 'neutral'}
            trailing={!checkpoint.active && <Pill label={t('sites.checkpoint.inactive')} />}
            onPress={() =>
              navigation.navigate('CheckpointDetail', {
                siteId: site.id,
                checkpointId: checkpoint.id,
              })
            }
          />
        ))}
        {canAdd && (
          <AddItem
            title={t('sites.checkpoint.add')}
            subtitle={checkpoints.length === 0 && t('sites.checkpoint.addHint')}
            onPress={() => navigation.navigate('CheckpointForm', { siteId: site.id })}
          />
        )}
      </ListCard>
      {activeCheckpoints.length > 0 && (
        <QrLabelButtons
          site={site}
          checkpoints={activeCheckpoints}
          printLabel={t('sites.qr.printSheet')}
          shareLabel={t('sites.qr.shareSheet')}
        />
      )}
    </Section>
  );
}
