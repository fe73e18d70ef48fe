import { createRoot } from 'react-dom/client';
import { Panel } from './panel/Panel';
import { launchApp, launchAppAs } from './phone';

const customerId = new URLSearchParams(location.search).get('customer');
if (customerId) {
  history.replaceState(null, '', '/');
  await launchAppAs(customerId);
} else {
  launchApp();
}

createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
