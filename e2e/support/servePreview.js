import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev');

const useMetroPreview = async (metroUrl) => {
  process.env.PREVIEW_PAGE_URL = `${metroUrl}/preview.html?release`;
  // Builds the bundle before the first test's timeout starts, and surfaces a build error.
  const response = await fetch(`${metroUrl}/dev/index.bundle?platform=web&dev=false&minify=false`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the preview: ${body.slice(0, 1500)}`);
};

const serveExportedPreview = async () => {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_PAGE_URL = `http://127.0.0.1:${server.address().port}/`;
  return () => server.close();
};

/** Playwright's global set-up. Workers read the result from PREVIEW_PAGE_URL. */
const servePreview = () =>
  process.env.PREVIEW_URL ? useMetroPreview(process.env.PREVIEW_URL) : serveExportedPreview();

export default servePreview;
