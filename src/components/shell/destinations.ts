/** The four tabs. `paths` matches the screens that belong to each. */
export const DESTINATIONS = [
  {
    name: 'applications',
    label: 'Applications',
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
    paths: /^\/(applications|offers|progress|report|import\/applications)/,
  },
  {
    name: 'evidence',
    label: 'Evidence',
    icon: 'star-box-multiple-outline',
    activeIcon: 'star-box-multiple',
    paths: /^\/(evidence|import\/evidence)/,
  },
  {
    name: 'cvs',
    label: 'CVs',
    icon: 'file-document-outline',
    activeIcon: 'file-document',
    paths: /^\/cvs/,
  },
  {
    name: 'account',
    label: 'Account',
    icon: 'account-outline',
    activeIcon: 'account',
    paths: /^\/(account|settings|unsaved)/,
  },
] as const;
