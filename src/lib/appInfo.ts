import { version } from '../../package.json';

export const APP_NAME = 'QuoteROM';
export const APP_VERSION = version;
