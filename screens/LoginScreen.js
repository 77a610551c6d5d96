import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';

const LoginScreen = () => <Screen header={<TabHeader title="Login" />} />;

export default LoginScreen;
