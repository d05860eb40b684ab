import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { systemClock } from '../src/shared/utils/clock';
import { loadFonts } from './fonts';
import { createPreviewApiClient } from './previewApiClient';
import { loadSampleData } from './sampleData';
import { createBrowserServices } from './standIns';

const LOADED_SAMPLE_STORAGE_KEY = 'emberlog.loadedSample';

// As on a phone, an inactive tab is removed from the layout.
enableScreens();

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createBrowserServices(), loadFonts()]);

  const sampleName = new URLSearchParams(window.location.search).get('sample');
  if (sampleName && localStorage.getItem(LOADED_SAMPLE_STORAGE_KEY) !== sampleName) {
    localStorage.setItem(LOADED_SAMPLE_STORAGE_KEY, sampleName);
    await loadSampleData(sampleName, services);
  }

  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} apiClient={createPreviewApiClient(services)} clock={systemClock} />,
  );
}

startPreview();
