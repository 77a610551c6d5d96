import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../components/common/Button';
import Logo from '../components/common/Logo';
import QueryStatus from '../components/common/QueryStatus';
import Screen from '../components/common/Screen';
import { useGetMeQuery } from '../store/endpoints/meApi';
import { signOut } from '../store/session/sessionThunks';
import { spacing } from '../theme/tokens';

/** Shown between signing in and the arrival of the person's profile. */
const ProfileLoadingScreen = () => {
  const dispatch = useDispatch();
  const query = useGetMeQuery();

  return (
    <Screen contentStyle={styles.content}>
      <Logo />
      <QueryStatus query={query} />
      {query.isError && (
        <Button label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl, gap: spacing.xl },
});

export default ProfileLoadingScreen;
