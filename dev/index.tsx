import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { systemClock } from '../src/shared/utils/clock';
import { loadFonts } from './fonts';
import { createPreviewApiClient } from './previewApiClient';
import { loadSampleData } from './sampleData';
import { createBrowserServices } from './standIns';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createBrowserServices(), loadFonts()]);

  const sampleName = new URLSearchParams(window.location.search).get('sample');
  if (sampleName) {
    await loadSampleData(sampleName, services);
    window.history.replaceState(null, '', window.location.pathname);
  }

  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} apiClient={createPreviewApiClient(services)} clock={systemClock} />,
  );
}

startPreview();
