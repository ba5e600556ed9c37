import { simulateFrom } from '@/testing/simulation';

await simulateFrom(2);
