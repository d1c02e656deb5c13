// All that needs a signed-in user, as one chunk. Expo moves any module that two lazy chunks share
// into the first load, so one chunk for each route would enlarge it.
export { default as iconPaths } from '../assets/icons/paths.json';
export { LAZY_SCREENS } from './components/shell/lazyScreens';
export { memberSync } from './sync/memberSync';
