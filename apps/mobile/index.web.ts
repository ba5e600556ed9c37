// For its loader of further scripts, which the import() below needs.
import 'expo';
import { showEntrance } from '@/app/BrowserEntrance';

// The service worker has the whole app at hand, and the browser can read it in while this script runs.
if (navigator.serviceWorker?.controller) void import('@/app/App');

showEntrance();
