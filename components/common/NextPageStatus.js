import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import useAppTheme from '../../theme/useAppTheme';
import Banner from '../status/Banner';
import getQueryState from './getQueryState';

const NextPageStatus = ({ query }) => {
  const { colors } = useAppTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label="Loading more"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;

  return (
    <Banner
      tone="warning"
      message={
        getQueryState(query).isOffline
          ? 'Loading more needs a connection.'
          : 'The rest didn’t load.'
      }
      actionLabel="Retry"
      onAction={() => query.fetchNextPage()}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});

export default NextPageStatus;
