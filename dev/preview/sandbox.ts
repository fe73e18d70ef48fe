import { createSandboxClient } from '../client/sandboxClient';

export const sandbox = createSandboxClient(location.origin);
