// Imported for its effect: every form's errors are worded as the server words them, in the app's language.
import { describeIssue } from '@sales-proposal/core';
import { z } from 'zod';
import { currentLocale } from './i18n';

z.config({ customError: (issue) => describeIssue(issue, currentLocale()) });
