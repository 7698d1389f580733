import { useTranslation } from 'react-i18next';

import {
  Form,
  NumberField,
  PhoneField,
  Screen,
  SelectField,
  Stack,
  SubmitButton,
  SwitchField,
  Text,
  TextField,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { DAYS_PER_WEEK } from '../../lib/time';
import { useTheme } from '../../theme';

import { PlanCard } from './PlanCard';
import { TimeZoneField } from './TimeZoneField';
import { useCompanySettings } from './useCompanySettings';

function FieldGroup({ title, children }) {
  const { spacing } = useTheme();
  return (
    <Stack gap="lg" style={{ marginTop: spacing.md }}>
      <Text role="heading" variant="title" style={{ paddingHorizontal: spacing.xs }}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function CompanySettingsScreen() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const form = useCompanySettings();
  const weekdayOptions = Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => ({
    value: weekday,
    label: formatWeekday(weekday),
  }));

  return (
    <Screen
      title={t('company.settings')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PlanCard />
      <Form form={form}>
        <FieldGroup title={t('company.groups.general')}>
          <TextField name="name" label={t('company.name')} autoCapitalize="words" />
          <TimeZoneField />
          <SelectField
            name="language"
            label={t('company.language')}
            hint={t('company.languageHint')}
            options={LANGUAGE_OPTIONS}
          />
        </FieldGroup>
        <FieldGroup title={t('company.groups.alerts')}>
          <PhoneField
            name="control_room_phone"
            label={t('company.controlRoomPhone')}
            hint={t('company.controlRoomPhoneHint')}
          />
          <NumberField
            name="late_check_in_minutes"
            label={t('company.lateCheckIn')}
            hint={t('company.lateCheckInHint')}
          />
        </FieldGroup>
        <FieldGroup title={t('company.groups.planning')}>
          <SelectField
            name="first_weekday"
            label={t('company.firstWeekday')}
            options={weekdayOptions}
          />
          <NumberField
            isDecimal
            name="weekly_hour_limit"
            label={t('company.weeklyHourLimit')}
            hint={t('company.weeklyHourLimitHint')}
          />
          <NumberField
            isDecimal
            name="minimum_rest_hours"
            label={t('company.minimumRest')}
            hint={t('company.minimumRestHint')}
          />
          <SwitchField
            name="breaks_paid"
            label={t('company.breaksPaid')}
            hint={t('company.breaksPaidHint')}
          />
          <SwitchField
            name="open_shifts_need_approval"
            label={t('company.approveOpenShifts')}
            hint={t('company.approveOpenShiftsHint')}
          />
        </FieldGroup>
      </Form>
    </Screen>
  );
}
