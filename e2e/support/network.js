// `endpoint` is a method and a path without a query, where * matches one segment: 'GET /people/*'.

const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' };

/** Resolves to a function that removes the interception. */
const interceptRequests = async (page, endpoint, handleRoute) => {
  const [method, pathPattern] = endpoint.split(' ');
  const pathExpression = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
  const matchUrl = (url) => pathExpression.test(url.pathname);
  const handleMatchingMethod = (route) =>
    route.request().method() === method ? handleRoute(route) : route.fallback();
  await page.route(matchUrl, handleMatchingMethod);
  return () => page.unroute(matchUrl, handleMatchingMethod);
};

/** Answers `endpoint` with an API error until the returned function is called. */
export const failRequests = (page, endpoint, { status, ...error } = SERVICE_UNAVAILABLE) =>
  interceptRequests(page, endpoint, (route) =>
    route.fulfill({ status, json: { message: 'Simulated failure', ...error } }),
  );

/** Lets the server process `endpoint` but drops the response, until the function is called. */
export const dropResponses = (page, endpoint) =>
  interceptRequests(page, endpoint, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

/** Keeps requests to `endpoint` pending until the returned function is called. */
export const delayRequests = async (page, endpoint) => {
  let releaseRequests;
  const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, endpoint, async (route) => {
    await releasePromise;
    await route.fallback();
  });
  return releaseRequests;
};
