// These names connect the native projects to the layouts. Changing one removes placed widgets.
export const HOME_SCREEN_WIDGET_NAME = 'HomeScreenWidget';
export const LOCK_SCREEN_WIDGET_NAME = 'LockScreenWidget';
export const TIMER_ACTIVITY_NAME = 'TimerActivity';
