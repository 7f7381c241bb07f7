import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { SERVER_URL } from '../../config/server';
import { createApi } from '../api';
import { registerBackgroundTask } from './backgroundTask';
import { camera } from './camera';
import { onConnectivity } from './connectivity';
import { notifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPart } from './photoUpload';
import { sharePicture } from './sharing';
import * as system from './system';

export const device = {
  api: createApi({ baseURL: SERVER_URL, photoPart }),
  storage: AsyncStorage,
  notifications,
  camera,
  photoFiles,
  sharePicture,
  registerBackgroundTask,
  onConnectivity,
  ...system,
  platform: Platform.OS,
  appVersion: Constants.expoConfig?.version,
  deviceLanguage: getLocales()[0].languageCode,
  deviceNow: () => Date.now(),
  // randomUUID is missing from browsers on a plain-HTTP home network.
  newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
  // Queued, so that VoiceOver finishes naming the tapped button first. Browsers have no such call.
  speak: (text) => AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true }),
  celebrate: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription?.remove();
  },
};
