import { registerRootComponent } from 'expo';
import { BrowserEntrance } from '@/app/BrowserEntrance';

// The service worker has the whole app at hand, and the browser can read it in while this script runs.
if (navigator.serviceWorker?.controller) void import('@/app/App');

registerRootComponent(BrowserEntrance);
