import { registerRootComponent } from 'expo';
import { createDeviceServices } from '@/services/device';
import { App } from './App';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
