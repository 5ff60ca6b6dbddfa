import { CHEFS_AND_MANAGERS, EVERYONE, MANAGERS, type Role } from '@brunoise/core/roles';
import { router } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { shell } from '@/locales/en/shell';

export interface Place {
  name: keyof typeof shell.places;
  path: string;
  icon: IconName;
}

export const TABS: Place[] = [
  { name: 'today', path: '/', icon: 'sunny-outline' },
  { name: 'recipes', path: '/recipes', icon: 'book-outline' },
  { name: 'mise', path: '/mise', icon: 'checkbox-outline' },
  { name: 'haccp', path: '/haccp', icon: 'thermometer-outline' },
  { name: 'waste', path: '/waste', icon: 'trash-outline' },
];

/** The header's menu, in groups. */
export const MENU: Place[][] = [
  [
    { name: 'ingredients', path: '/ingredients', icon: 'nutrition-outline' },
    { name: 'suppliers', path: '/suppliers', icon: 'storefront-outline' },
    { name: 'imports', path: '/imports', icon: 'receipt-outline' },
    { name: 'alerts', path: '/alerts', icon: 'trending-up-outline' },
    { name: 'overview', path: '/overview', icon: 'stats-chart-outline' },
    { name: 'whatIf', path: '/what-if', icon: 'flask-outline' },
  ],
  [
    { name: 'staff', path: '/staff', icon: 'people-outline' },
    { name: 'settings', path: '/settings', icon: 'options-outline' },
    { name: 'profile', path: '/profile', icon: 'person-circle-outline' },
  ],
];

/** Who may open each part of the app, by its first path segment. The rest shows money. */
const ACCESS = new Map<string, readonly Role[]>([
  ...['', 'mise', 'haccp', 'waste', 'cook', 'queue', 'profile'].map(
    (part) => [part, EVERYONE] as const,
  ),
  ['staff', MANAGERS],
]);

/** The first segment of a path or of a route's name. Today's is blank. */
export function partOf(path: string): string {
  return path.split('/').find((segment) => /^\w/.test(segment) && segment !== 'index') ?? '';
}

/** The parts that have no place of their own, and the part from which each is opened. */
const OPENED_FROM = new Map([
  ['haccp-tasks', 'haccp'],
  ['cook', ''],
  ['queue', ''],
]);

export function isAt(place: Place, path: string): boolean {
  const part = partOf(path);
  return partOf(place.path) === (OPENED_FROM.get(part) ?? part);
}

export function mayOpen(role: Role, path: string): boolean {
  return (ACCESS.get(partOf(path)) ?? CHEFS_AND_MANAGERS).includes(role);
}

/** Opens a place from the rail or the menu, closing the screens that lie over the tabs. */
export function goTo({ path }: Place): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** Back, or to `fallback` on a screen that was opened by a link. */
export function goBack(fallback = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** The groups, with only the places that a role may open. */
export function placesFor(role: Role, groups: Place[][]): Place[][] {
  return groups
    .map((group) => group.filter(({ path }) => mayOpen(role, path)))
    .filter((group) => group.length > 0);
}
