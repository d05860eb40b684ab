import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Phones draw text without hinting or subpixel color.
  args: ['--font-render-hinting=none', '--disable-lcd-text', '--disable-gpu'],
};
