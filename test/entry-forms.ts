import type { EntryType } from '@/domain/entry';
import { getRegionalUnits } from '@/domain/units';

import { createProfile } from './factories';
import { createNewbornData } from './newborn-data';
import { renderApp, type RenderAppOptions, type RenderedApp } from './render-app';

export const US_PROFILE = createProfile({ stage: 'newborn', ...getRegionalUnits('US') });

export function openNewForm(type: EntryType, options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ ...createNewbornData(), url: `/new-entry?type=${type}`, ...options });
}

export function openEditForm(id: string, options: RenderAppOptions): Promise<RenderedApp> {
  return renderApp({ ...createNewbornData(), url: `/edit-entry?id=${id}`, ...options });
}
