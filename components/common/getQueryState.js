/**
 * Reduces an RTK Query result to what a screen displays. `currentData` takes precedence over
 * `data`, which still holds the result for the previous arguments while new ones load.
 */
const getQueryState = (query) => {
  const data = 'currentData' in query ? query.currentData : query.data;
  const hasData = data !== undefined;

  return {
    data,
    isLoading: !hasData && Boolean(query.isLoading || query.isFetching),
    isFailed: !hasData && Boolean(query.error),
    isOffline: query.error?.code === 'network_error',
  };
};

export default getQueryState;
