const GUARD_SECTIONS = [
  {
    name: 'myWork',
    links: [
      { route: 'MyTimesheet', icon: 'time-outline', tone: 'primary' },
      { route: 'ShiftRequests', icon: 'swap-horizontal-outline', tone: 'accent' },
      { route: 'Availability', icon: 'calendar-clear-outline', tone: 'success' },
      { route: 'Licences', icon: 'ribbon-outline', tone: 'warning' },
    ],
  },
  {
    name: 'app',
    links: [
      { route: 'Inbox', icon: 'notifications-outline', tone: 'primary' },
      { route: 'PendingItems', icon: 'cloud-upload-outline', tone: 'accent' },
      { route: 'Settings', icon: 'settings-outline', tone: 'neutral' },
    ],
  },
];

const PLANNER_SECTIONS = [
  {
    name: 'team',
    links: [
      { route: 'LeaveApprovals', icon: 'sunny-outline', tone: 'warning' },
      { route: 'ShiftRequests', icon: 'swap-horizontal-outline', tone: 'accent' },
      { route: 'Timesheets', icon: 'time-outline', tone: 'primary' },
      { route: 'ReviewQueue', icon: 'flag-outline', tone: 'danger' },
      { route: 'Staff', icon: 'people-outline', tone: 'success' },
    ],
  },
  {
    name: 'clients',
    links: [
      { route: 'Clients', icon: 'business-outline', tone: 'primary' },
      { route: 'Coverage', icon: 'shield-checkmark-outline', tone: 'success' },
      { route: 'TourHistory', icon: 'footsteps-outline', tone: 'accent' },
      { route: 'Reports', icon: 'document-text-outline', tone: 'primary' },
      { route: 'Documents', icon: 'folder-outline', tone: 'warning' },
    ],
  },
  {
    name: 'administration',
    links: [
      { route: 'Import', icon: 'download-outline', tone: 'primary' },
      {
        route: 'MessageReports',
        icon: 'chatbox-ellipses-outline',
        tone: 'warning',
        isAdminOnly: true,
      },
      {
        route: 'DeletionRequests',
        icon: 'person-remove-outline',
        tone: 'danger',
        isAdminOnly: true,
      },
      { route: 'CompanySettings', icon: 'briefcase-outline', tone: 'accent', isAdminOnly: true },
    ],
  },
  {
    name: 'app',
    links: [
      { route: 'Inbox', icon: 'notifications-outline', tone: 'primary' },
      { route: 'Settings', icon: 'settings-outline', tone: 'neutral' },
    ],
  },
];

export function listMoreSections(role) {
  const sections = role === 'guard' ? GUARD_SECTIONS : PLANNER_SECTIONS;
  return sections.map(({ name, links }) => ({
    name,
    links: links.filter((link) => role === 'admin' || !link.isAdminOnly),
  }));
}
