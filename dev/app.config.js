import appConfig from '../src/app.config.js';

const assets = '../src/assets';

/** The release's settings under another identifier, so that both fit on one phone, plus the web. */
export default function devConfig(context) {
  return {
    ...appConfig(context, { identifier: 'com.forewhisker.dev', assets }),
    slug: 'forewhisker-dev',
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: `${assets}/favicon.png` },
  };
}
