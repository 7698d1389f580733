export const alertsScreens = {};
