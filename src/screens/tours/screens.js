export const toursScreens = {};
