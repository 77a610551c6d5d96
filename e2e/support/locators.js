export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getTab = (page, name) => page.getByRole('tab', { name, exact: true });

/** The pressable part of the row whose accessible name contains `text`. */
export const getRow = (page, text) => page.getByRole('button', { name: text }).first();

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

export const getSkeleton = (page) => page.getByRole('progressbar', { name: 'Loading' }).first();
