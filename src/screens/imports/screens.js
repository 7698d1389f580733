export const importsScreens = {};
