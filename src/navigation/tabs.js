/** The stack route that holds the tabs. */
export const TABS_ROUTE = 'Tabs';

// `icon` is the Ionicons name of the selected tab. The other tabs use its outline.
const CHAT_TAB = { name: 'Chat', icon: 'chatbubbles', labelKey: 'shell.tabs.chat' };
const MORE_TAB = { name: 'More', icon: 'grid', labelKey: 'shell.tabs.more' };

const PLANNER_TABS = [
  { name: 'LiveOps', icon: 'pulse', labelKey: 'shell.tabs.liveOps' },
  { name: 'Schedule', icon: 'calendar', labelKey: 'shell.tabs.schedule' },
  { name: 'Incidents', icon: 'warning', labelKey: 'shell.tabs.incidents' },
  CHAT_TAB,
  MORE_TAB,
];

export const TABS_BY_ROLE = {
  admin: PLANNER_TABS,
  supervisor: PLANNER_TABS,
  guard: [
    { name: 'MyShifts', icon: 'calendar', labelKey: 'shell.tabs.shifts' },
    { name: 'Incidents', icon: 'document-text', labelKey: 'shell.tabs.incidents' },
    { name: 'Leave', icon: 'sunny', labelKey: 'shell.tabs.leave' },
    CHAT_TAB,
    MORE_TAB,
  ],
  client: [
    { name: 'Coverage', icon: 'shield-checkmark', labelKey: 'shell.tabs.coverage' },
    { name: 'Reports', icon: 'document-text', labelKey: 'shell.tabs.reports' },
    { name: 'Documents', icon: 'folder', labelKey: 'shell.tabs.documents' },
    { name: 'Settings', icon: 'settings', labelKey: 'shell.tabs.settings' },
  ],
};

export function isTab(role, routeName) {
  return TABS_BY_ROLE[role].some((tab) => tab.name === routeName);
}
