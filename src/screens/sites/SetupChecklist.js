import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  IconTile,
  ListCard,
  ListItem,
  ProgressSegments,
  Stack,
  Text,
} from '../../components';

import { useSetupSteps } from './useSetupSteps';

function SetupStep({ step, number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`sites.setup.steps.${step.name}.title`);

  if (step.isDone) {
    return (
      <ListItem
        title={title}
        titleColor="muted"
        value={t('common.done')}
        leading={<IconTile icon="checkmark" tone="success" size="sm" isRound />}
      />
    );
  }
  return (
    <ListItem
      title={title}
      subtitle={t(`sites.setup.steps.${step.name}.hint`)}
      leading={
        <IconTile text={number} tone={step.target ? 'primary' : 'neutral'} size="sm" isRound />
      }
      onPress={step.target ? () => navigation.navigate(...step.target) : undefined}
    />
  );
}

/** Guides an empty company to its first shift, and renders nothing after that. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = useSetupSteps();
  if (!steps) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  const progressText = t('sites.setup.progress', { done: doneCount, total: steps.length });

  return (
    <Stack>
      <Card variant="hero">
        <Stack gap="xxs">
          <Text role="heading" variant="title" color="onHero">
            {t('sites.setup.title')}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {progressText}
          </Text>
        </Stack>
        <ProgressSegments
          isOnHero
          label={progressText}
          segments={steps.map((step) => (step.isDone ? 'done' : 'pending'))}
        />
      </Card>
      <ListCard>
        {steps.map((step, index) => (
          <SetupStep key={step.name} step={step} number={index + 1} />
        ))}
      </ListCard>
      <ListCard>
        <ListItem
          icon="download-outline"
          title={t('imports.checklist.title')}
          subtitle={t('imports.checklist.hint')}
          onPress={() => navigation.navigate('Import')}
        />
      </ListCard>
    </Stack>
  );
}
