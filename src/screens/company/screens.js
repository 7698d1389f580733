export const companyScreens = {};
