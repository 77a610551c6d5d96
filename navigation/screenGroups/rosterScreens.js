export const rosterScreens = {};
