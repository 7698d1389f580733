export const outboxScreens = {};
