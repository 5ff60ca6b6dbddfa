import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import { configuredServer, createDeviceServices } from '@/services/device';
import { createTimerPush } from './app/push';
import { TestLoginPicker, withTestLogins } from './app/testLogins';

const metroUrl =
  Platform.OS === 'web' ? configuredServer() : `http://${Constants.expoConfig?.hostUri}`;
/** The dev server's passkey origin, whichever address a phone reaches it at. */
const devOrigin = `http://localhost:${new URL(metroUrl).port}`;

const device = createDeviceServices(metroUrl);

registerApp(
  { ...device, passkeys: withTestLogins(device.passkeys, devOrigin), push: createTimerPush() },
  <TestLoginPicker />,
);
