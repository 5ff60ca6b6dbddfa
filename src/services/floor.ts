import { Platform } from 'react-native';
import { createPhoneNotices } from './phoneNotices';
import { withoutNotices, type Alarms, type PushService } from './push';
import { deviceQueuedPhotos, type QueuedPhotos } from './queuedPhotos';

export interface FloorServices {
  push: PushService;
  alarms: Alarms;
  queuedPhotos: QueuedPhotos;
}

export const deviceFloorServices: FloorServices = {
  ...Platform.select({
    web: withoutNotices,
    // Loaded on first use: the import alone prints warnings in a browser and in Expo Go.
    default: createPhoneNotices(() => import('expo-notifications')),
  }),
  queuedPhotos: deviceQueuedPhotos,
};
