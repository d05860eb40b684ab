/** What `npm run dev` reports to the preview's panel. */
export interface PreviewStatus {
  hasDatabase: boolean;
  isServerRunning: boolean;
  hasSpeciesModels: boolean;
  lastSignIn: { email: string; code: string } | null;
}

export const PREVIEW_STATUS_PATH = '/preview-status';
