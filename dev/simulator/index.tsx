import { registerRootComponent } from 'expo';
import type { Services } from '@/services';
import { createDeviceServices } from '@/services/device';
import { App } from '../../App';
import { loadAssetBytes } from '../shared/loadAssetBytes';
import { createSampleCapture } from '../shared/sampleCapture';

const deviceServices = createDeviceServices();

// A simulator has no camera, and reports its permission as unavailable.
const services: Services = {
  ...deviceServices,
  ...createSampleCapture(deviceServices.fileSystem, loadAssetBytes),
  permissions: {
    ...deviceServices.permissions,
    checkCamera: async () => 'granted',
    requestCamera: async () => 'granted',
  },
};

registerRootComponent(() => <App services={services} />);
