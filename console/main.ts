import { launchConsole } from './launch';
import { browserPasskeys } from './web/browserPasskeys';

await launchConsole(browserPasskeys);
