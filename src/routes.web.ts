// Leaves out `+native-intent.ts`.
export const routes = require.context('../app', true, /\.tsx$/);
