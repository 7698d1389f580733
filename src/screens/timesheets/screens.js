export const timesheetsScreens = {};
