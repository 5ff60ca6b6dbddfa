import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import { configuredServer, createDeviceServices } from '@/services/device';

const metroUrl =
  Platform.OS === 'web' ? configuredServer() : `http://${Constants.expoConfig?.hostUri}`;

registerApp(createDeviceServices(metroUrl));
