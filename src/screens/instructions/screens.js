export const instructionsScreens = {};
