export const LINK_SCHEME = 'newborn';

const CHILD_TARGETS = ['child', 'nursing', 'diaper'] as const;
const PARENT_TARGETS = ['home', 'pregnancy', 'labor'] as const;

/** A destination that a notification, widget or Live Activity can open. */
export type AppLink =
  | { target: (typeof PARENT_TARGETS)[number] }
  | { target: (typeof CHILD_TARGETS)[number]; childId: string }
  | { target: 'medicine'; childId: string; medicineName: string };

const HOME_LINK: AppLink = { target: 'home' };
const LINK_PATTERN = new RegExp(`^${LINK_SCHEME}:///?([a-z]+)/?(?:\\?([^#]*))?$`, 'i');

/** Returns a URL such as `newborn://nursing?childId=1`. */
export function formatAppLink({ target, ...parameters }: AppLink): string {
  const query = new URLSearchParams(parameters).toString();
  return `${LINK_SCHEME}://${target}${query === '' ? '' : `?${query}`}`;
}

/** Returns the link to Home when `url` has an unknown target or lacks a required parameter. */
export function parseAppLink(url: string): AppLink {
  const [, target, query] = LINK_PATTERN.exec(url) ?? [];
  const parameters = new URLSearchParams(query ?? '');
  const childId = parameters.get('childId');
  const medicineName = parameters.get('medicineName');

  const parentTarget = PARENT_TARGETS.find((candidate) => candidate === target);
  if (parentTarget) {
    return { target: parentTarget };
  }
  const childTarget = CHILD_TARGETS.find((candidate) => candidate === target);
  if (childTarget && childId) {
    return { target: childTarget, childId };
  }
  if (target === 'medicine' && childId && medicineName) {
    return { target, childId, medicineName };
  }
  return HOME_LINK;
}
