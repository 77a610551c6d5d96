import getQueryState from './getQueryState';
import QueryError from './QueryError';
import SkeletonRows from './SkeletonRows';
import StaleDataBanner from './StaleDataBanner';

/** Renders the loading, error and offline states of `query`, and `children` once it has data. */
const QueryContent = ({
  query,
  skeleton = <SkeletonRows rowCount={4} />,
  staleMessage,
  children,
}) => {
  const { data, isLoading, isFailed } = getQueryState(query);

  if (isFailed && !isLoading) return <QueryError query={query} />;
  if (data === undefined) return skeleton;

  return (
    <>
      <StaleDataBanner query={query} offlineMessage={staleMessage} />
      {typeof children === 'function' ? children(data) : children}
    </>
  );
};

export default QueryContent;
