import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';

import { CallButton } from './CallButton';

export function GuardContactButtons({ guard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = guard.full_name;
  return (
    <Row>
      <Button
        variant="secondary"
        size="small"
        icon="chatbubble-outline"
        isIconOnly
        label={t('alerts.messagePerson', { name })}
        onPress={() => navigation.navigate('Conversation', { userId: guard.id })}
      />
      <CallButton
        variant="secondary"
        size="small"
        isIconOnly
        name={name}
        phoneNumber={guard.phone}
      />
    </Row>
  );
}
