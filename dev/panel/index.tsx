import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { getPreviewSettings, savePreviewSettings } from '../previewSettings';
import { ServerStatus } from './ServerStatus';

const TOGGLES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isWeatherFailing', label: 'Weather service fails' },
  { key: 'isLocationDenied', label: 'Location denied' },
  { key: 'isCameraDenied', label: 'Camera denied' },
  { key: 'isCameraUnavailable', label: 'Camera unavailable' },
] as const;

function Panel(): ReactElement {
  const [settings, setSettings] = useState(getPreviewSettings);

  function toggleSetting(key: (typeof TOGGLES)[number]['key']): void {
    const nextSettings = { ...settings, [key]: !settings[key] };
    savePreviewSettings(nextSettings);
    setSettings(nextSettings);
  }

  return (
    <>
      <h1>Preview</h1>
      <p>The phone app, with browser stand-ins for the camera, map and share sheet.</p>
      <a href="/phone.html?sample=standard" target="phone">
        Load sample data
      </a>
      <h2>Simulate</h2>
      {TOGGLES.map(({ key, label }) => (
        <label key={key}>
          <input type="checkbox" checked={settings[key]} onChange={() => toggleSetting(key)} />
          {label}
        </label>
      ))}
      <h2>Server</h2>
      <ServerStatus />
    </>
  );
}

createRoot(document.getElementById('panel') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Panel />
  </QueryClientProvider>,
);
