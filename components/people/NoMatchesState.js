import EmptyState from '../common/EmptyState';

const NoMatchesState = () => (
  <EmptyState
    isCompact
    icon="search-outline"
    title="Nobody matches"
    message="Check the spelling, or try a reference number."
  />
);

export default NoMatchesState;
