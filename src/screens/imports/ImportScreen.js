import { useTranslation } from 'react-i18next';

import { Intro, ListCard, ListItem, Screen, Section } from '../../components';
import { IMPORT_KINDS } from '../../lib/imports';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <Intro
        icon="download-outline"
        title={t('imports.intro.title')}
        message={t('imports.intro.message')}
      />
      <Section title={t('imports.chooseKind')} hint={t('imports.orderHint')}>
        <ListCard>
          {Object.entries(IMPORT_KINDS).map(([kind, { icon }]) => (
            <ListItem
              key={kind}
              icon={icon}
              title={t(`imports.kinds.${kind}.title`)}
              subtitle={t(`imports.kinds.${kind}.summary`)}
              onPress={() => navigation.navigate('ImportKind', { kind })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
