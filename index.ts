import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { AppRoot } from '@/app-root';
import { createProductionServices } from '@/platform/production-services';
import { createNativeAndroidWidgets } from '@/platform/surfaces/android/native-android-widgets';

const services = createProductionServices();

function App(): ReactElement {
  return createElement(AppRoot, { services });
}

registerRootComponent(App);

if (Platform.OS === 'android') {
  registerWidgetTaskHandler(createNativeAndroidWidgets(services.clock).handleWidgetTask);
}
