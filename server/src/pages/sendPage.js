import { compileTemplate } from '../templates.js';

const renderPage = compileTemplate(new URL('page.hbs', import.meta.url));

/** SVG path data on a 24 by 24 grid. */
const ICON_PATHS = {
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 4.5V12l3 2',
  warning: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 4.5v5.5m0 3.5v.01',
};

/**
 * Returns `sendPage(response, page)`. A page has a `heading` and any of `icon`, `paragraphs`,
 * `details`, `sections`, `appLink`, `form` and `links`; page.hbs shows their shapes.
 */
export function createPageSender({ publicUrl }) {
  // PUBLIC_URL may include a path prefix, which a reverse proxy removes.
  const basePath = new URL(publicUrl).pathname.replace(/\/$/, '');

  return function sendPage(response, page) {
    response.type('html').send(renderPage({ ...page, basePath, iconPath: ICON_PATHS[page.icon] }));
  };
}
