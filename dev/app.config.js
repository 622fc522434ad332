export default {
  name: 'Forewhisker',
  slug: 'forewhisker-dev',
  scheme: 'forewhisker',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
};
