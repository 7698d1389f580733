import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  FilterChip,
  FilterChipRow,
  ListItem,
  NoResults,
  Pill,
  QueryState,
  Screen,
  SearchField,
  Stack,
  VirtualList,
} from '../../components';
import { getAccountStatus } from '../../lib/staff';
import { joinDetails } from '../../lib/text';

import { useStaff } from './useStaff';

const ROLE_FILTERS = ['guard', 'supervisor', 'admin', 'client'];

function StaffRow({ user, onPress }) {
  const { t } = useTranslation();
  const employeeNumber =
    user.employee_number && t('staff.number', { number: user.employee_number });
  return (
    <ListItem
      leading={<Avatar name={user.full_name} tone={user.active ? undefined : 'neutral'} />}
      title={user.full_name}
      subtitle={joinDetails(t(`common.roles.${user.role}`), employeeNumber)}
      trailing={user.on_duty && <Pill hasDot tone="success" label={t('staff.onDuty')} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, users, searchText, setSearchText, role, setRole } = useStaff();

  const toolbar = (
    <Stack gap="xs">
      <SearchField label={t('staff.search')} value={searchText} onChange={setSearchText} />
      <FilterChipRow>
        <FilterChip
          label={t('staff.filters.all')}
          isSelected={role === null}
          onPress={() => setRole(null)}
        />
        {ROLE_FILTERS.map((filter) => (
          <FilterChip
            key={filter}
            label={t(`staff.filters.${filter}`)}
            isSelected={role === filter}
            onPress={() => setRole(filter)}
          />
        ))}
      </FilterChipRow>
    </Stack>
  );
  const emptyState = searchText ? (
    <NoResults />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('staff.empty.title')}
      message={t('staff.empty.message')}
    />
  );

  return (
    <Screen
      title={t('staff.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      toolbar={toolbar}
      footer={
        <Button
          icon="person-add-outline"
          label={t('staff.invite.title')}
          onPress={() => navigation.navigate('StaffInvite', { role })}
        />
      }
    >
      <QueryState query={query}>
        {() => (
          <VirtualList
            items={users}
            getSectionTitle={(user) => t(`staff.statuses.${getAccountStatus(user)}`)}
            renderItem={(user) => (
              <StaffRow
                user={user}
                onPress={() => navigation.navigate('StaffDetail', { userId: user.id })}
              />
            )}
            empty={emptyState}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
