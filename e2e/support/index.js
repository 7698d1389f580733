export { expect } from '@playwright/test';

export { createEmail, SITE_POSITION } from './company';
export { getButton, openFromMore } from './controls';
export { test } from './fixtures';
export { confirmPicker } from './phone';
export { captureScreen } from './screenshots';
