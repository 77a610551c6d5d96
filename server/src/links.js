function appendQuery(url, parameters) {
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return query.length > 0 ? `${url}?${query.join('&')}` : url;
}

/** Returns the address of this server's page at `path`, for use in an email. */
export function getPageUrl(config, path, parameters = {}) {
  return appendQuery(`${config.publicUrl}${path}`, parameters);
}

/** Returns the deep link that opens the app at `path`. */
export function getAppUrl(config, path, parameters = {}) {
  return appendQuery(`${config.appLinkUrl}${path}`, parameters);
}
