export const routes = require.context(
  '../app',
  true,
  /\.tsx$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'sync',
);
