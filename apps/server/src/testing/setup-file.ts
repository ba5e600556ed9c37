import { afterAll } from 'vitest';
import { cleanUp } from './after-file';

afterAll(cleanUp);
