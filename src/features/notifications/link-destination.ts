import type { AppData } from '@/domain/app-data';
import type { AppLink } from '@/domain/surfaces/app-link';

export interface LinkDestination {
  /** The screen or sheet above Home, or `/` for Home itself. */
  pathname: '/' | '/timer' | '/hospital' | '/nursing' | '/new-entry';
  params: Record<string, string>;
  /** The child to show on Home. Null shows the pregnancy; undefined keeps the selection. */
  childId?: string | null;
}

const HOME: LinkDestination = { pathname: '/', params: {} };

/** A link can outlive its session or child, so it is resolved against the current data. */
export function getLinkDestination(
  link: AppLink,
  { children, currentSession }: Pick<AppData, 'children' | 'currentSession'>,
): LinkDestination {
  if ('childId' in link && !children.some(({ id }) => id === link.childId)) {
    return HOME;
  }
  switch (link.target) {
    case 'home':
      return HOME;
    case 'pregnancy':
      return { ...HOME, childId: null };
    case 'labor': {
      if (!currentSession) {
        return HOME;
      }
      const pathname = currentSession.status === 'hospital' ? '/hospital' : '/timer';
      return { pathname, params: {}, childId: null };
    }
    case 'child':
      return { ...HOME, childId: link.childId };
    case 'nursing':
      return { pathname: '/nursing', params: { childId: link.childId }, childId: link.childId };
    case 'diaper': {
      const { childId } = link;
      return { pathname: '/new-entry', params: { type: 'diaper', childId }, childId };
    }
    case 'medicine': {
      const { childId, medicineName } = link;
      return {
        pathname: '/new-entry',
        params: { type: 'medicine', childId, medicineName },
        childId,
      };
    }
  }
}
