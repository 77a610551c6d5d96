import { registerRootComponent } from 'expo';

import App from '../App';
import { createBrowserServices } from './browser/createBrowserServices';
import { applyPhoneStyles } from './browser/phoneStyles';
import { installTextScale } from './browser/textScale';

applyPhoneStyles();
installTextScale();
const services = createBrowserServices();

const Root = () => <App services={services} />;

registerRootComponent(Root);
