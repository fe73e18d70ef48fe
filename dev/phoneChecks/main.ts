import {
  checkBytecode,
  checkHermesFeatures,
  checkPolyfillFirst,
  checkSources,
} from './contents';
import { checkLaunch } from './launch';
import {
  checkAutolinking,
  checkCodegen,
  checkPermissionTexts,
} from './nativeProjects';
import { bundleRelease } from './release';

const RELEASE_CHECKS = {
  'only the product is bundled': checkSources,
  'the random-values polyfill loads first': checkPolyfillFirst,
  'our code uses nothing that Hermes lacks': checkHermesFeatures,
  'native libraries are linked': checkAutolinking,
  'the bundle draws Welcome on a mock phone': checkLaunch,
  'Hermes compiles it within the budget': checkBytecode,
};

async function report(claim: string, check: () => unknown): Promise<void> {
  try {
    const detail = await check();
    console.log(`ok    ${claim}${detail ? ` (${detail})` : ''}`);
  } catch (error) {
    console.error(`FAIL  ${claim}\n      ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

for (const platform of ['ios', 'android'] as const) {
  const release = await bundleRelease(platform);
  for (const [claim, check] of Object.entries(RELEASE_CHECKS)) {
    await report(`${platform}: ${claim}`, () => check(release));
  }
}
await report('our modules implement their generated specs', checkCodegen);
await report('permission texts are in both languages', checkPermissionTexts);
