export const readingScreens = {};
