import QueryStatus from '../common/QueryStatus';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SuccessView from '../common/SuccessView';

/** Shown until a link's preview `query` succeeds. The other props describe an expired link. */
const LinkStatusScreen = ({ query, isExpired, title, message, children }) => (
  <Screen header={<ScreenHeader leading="close" />}>
    {isExpired ? (
      <SuccessView icon="hourglass-outline" tone="warning" title={title} message={message}>
        {children}
      </SuccessView>
    ) : (
      <QueryStatus query={query} />
    )}
  </Screen>
);

export default LinkStatusScreen;
