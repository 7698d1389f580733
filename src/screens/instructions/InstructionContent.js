import { useTranslation } from 'react-i18next';

import { Card, ListCard, ListItem, Section, Text, useRunAction } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../lib/text';

export function InstructionContent({ instruction }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { formatDateTime } = useFormat();
  const runAction = useRunAction();
  const { version, text, emergency_contacts: contacts } = instruction;

  return (
    <>
      <Card>
        <Text variant="caption" weight="semibold" color="muted">
          {joinDetails(
            t('instructions.version', { version }),
            formatDateTime(instruction.created_at),
          )}
        </Text>
        <Text selectable>{text}</Text>
      </Card>
      {contacts.length > 0 && (
        <Section title={t('instructions.contacts')}>
          <ListCard>
            {contacts.map(({ name, phone }, index) => (
              <ListItem
                key={index}
                icon="call-outline"
                tone="success"
                title={name}
                subtitle={phone}
                label={t('instructions.call', { name })}
                onPress={() => runAction(() => linking.callPhoneNumber(phone))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
