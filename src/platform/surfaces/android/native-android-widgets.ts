import { File, Paths } from 'expo-file-system';
import { requestWidgetUpdate } from 'react-native-android-widget';

import type { Clock } from '@/services/clock';

import { type AndroidWidgets, createAndroidWidgets } from './android-widgets';

export function createNativeAndroidWidgets(clock: Clock): AndroidWidgets {
  const timelineFile = new File(Paths.document, 'widget-timeline.json');
  return createAndroidWidgets(requestWidgetUpdate, timelineFile, clock);
}
