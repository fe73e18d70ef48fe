import { createRoot } from 'react-dom/client';
import { launchConsole } from '../../../console/launch';
import { SandboxBar } from './SandboxBar';
import { staffPasskeys } from './staff';

await launchConsole(staffPasskeys);
createRoot(document.getElementById('sandbox') as HTMLElement).render(
  <SandboxBar />,
);
