import { registerApp } from '@/registerApp';
import { createDeviceServices, configuredServer } from '@/services/device';

registerApp(createDeviceServices(configuredServer()));
