import { useEffect, useRef } from 'react';

/** Returns an `onEndReached` handler that fetches the next page, after any request in flight. */
const useEndReachedHandler = ({ hasNextPage, isFetching, fetchNextPage }) => {
  const isDeferredRef = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferredRef.current) return;
    isDeferredRef.current = false;
    if (hasNextPage) fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);

  return () => {
    if (!hasNextPage) return;
    if (isFetching) isDeferredRef.current = true;
    else fetchNextPage();
  };
};

export default useEndReachedHandler;
