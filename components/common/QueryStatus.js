import getQueryState from './getQueryState';
import QueryError from './QueryError';
import SkeletonRows from './SkeletonRows';
import StaleDataBanner from './StaleDataBanner';

/** Renders the loading, error and offline states of `query`. */
const QueryStatus = ({ query }) => {
  const { data, isLoading, isFailed } = getQueryState(query);

  if (isFailed && !isLoading) return <QueryError query={query} />;
  if (data === undefined) return <SkeletonRows rowCount={4} />;
  return <StaleDataBanner query={query} />;
};

export default QueryStatus;
