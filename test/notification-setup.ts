import { CHILD_ID, createProfile } from './factories';
import { createNewbornData } from './newborn-data';
import { renderApp, type RenderAppOptions, type RenderedApp } from './render-app';
import type { TestServices } from './test-services';

/** Has a daily reminder of Vitamin D for Noa at 6 PM. */
export const VITAMIN_PROFILE = createProfile({
  stage: 'newborn',
  medicineReminders: [
    { id: 'reminder-1', childId: CHILD_ID, medicineName: 'Vitamin D', minuteOfDay: 1080 },
  ],
});

export function renderFamily(options: RenderAppOptions): Promise<RenderedApp> {
  return renderApp({ ...createNewbornData(), ...options });
}

export function denyPermission({ notificationAccess }: TestServices): void {
  notificationAccess.promptResult = 'denied';
}
