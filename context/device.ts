import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Device } from '@/actions/runtime';
import { addressLabeler } from '@/services/addressLabeler/local';
import { createLocalAds } from '@/services/ads/local';
import { billing } from '@/services/billing';
import { captures } from '@/services/captures';
import { compass } from '@/services/compass';
import { exactAlarms } from '@/services/exactAlarms';
import { glances } from '@/services/glances';
import { lifecycle } from '@/services/lifecycle';
import { location } from '@/services/location';
import { mapApps } from '@/services/mapApps';
import { pressInbox } from '@/services/pressInbox';
import { privacy } from '@/services/privacy';
import { reminders } from '@/services/reminders';
import { textReader } from '@/services/textReader';
import { connect } from '@/storage/connection';
import { photoFiles } from '@/storage/photoFiles';

/** The real device. The bundler picks each service's phone or browser version. */
export const device: Device = {
  connect,
  newId: randomUUID,
  glancesNotify: Platform.OS === 'android',
  keyValues: AsyncStorage,
  photoFiles,
  addressLabeler,
  ads: createLocalAds({ available: true }),
  billing,
  captures,
  compass,
  exactAlarms,
  glances,
  lifecycle,
  location,
  mapApps,
  pressInbox,
  privacy,
  reminders,
  textReader,
};
