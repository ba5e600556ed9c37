import { onPath } from './files';

export const findFirefox = () => process.env.FIREFOX_PATH ?? onPath('firefox-esr', 'firefox', 'firefox.exe');

/** WebKitGTK, the one WebKit with a driver that can be installed, is for Linux only. */
export const CAN_RUN_WEBKIT = process.platform === 'linux';

export const findWebKitDriver = () => onPath('WebKitWebDriver');

/** WebKitGTK has no headless mode, so it draws on this virtual display. */
export const findXvfb = () => onPath('Xvfb');
