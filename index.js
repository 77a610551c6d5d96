import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './services/device/createDeviceServices';

const services = createDeviceServices();

const Root = () => <App services={services} />;

registerRootComponent(Root);
