import {
  brandSchema,
  field,
  inputForm,
  LIMITS,
  pricingProblems,
  providerSchema,
  seenField,
} from '@sales-proposal/core';
import { mergeFields } from '../changes/unseen';
import { writeOnce } from '../changes/write';
import { RATE_LIMITS } from '../http/rate-limits';
import { refuseProblems } from '../http/refusal';
import { fileBody, type Routes } from '../http/routes';
import { highestNumber } from '../proposals/store';
import { prepareInTurn } from '../images/add-image';
import { setLogo } from './set-logo';
import { loadProvider, saveBrand } from './store';

const response = { 200: providerSchema };
// A new provider's name is empty, and a PUT may hand that back as GET returned it.
const body = inputForm(brandSchema.extend({ businessName: field.text(LIMITS.name) })).extend({
  seen: seenField,
});

export const providerRoutes: Routes = (server) => {
  server.get('/provider', { schema: { summary: 'Read the brand', response } }, (request) =>
    loadProvider(request.account),
  );

  server.put(
    '/provider',
    { schema: { summary: 'Change the given fields of the brand', body, response } },
    (request) =>
      writeOnce(request, async (write) => {
        const untouched =
          write.provider.businessName === '' &&
          Object.keys(request.body).length === Object.keys(brandSchema.shape).length;
        if (request.body.businessName === '' && !untouched) refuseProblems({ businessName: 'required' });
        const brand = mergeFields(body, write.provider, request.body);
        refuseProblems(pricingProblems(brand));
        return saveBrand(write, {
          ...brand,
          nextNumber: Math.max(brand.nextNumber, (await highestNumber(write)) + 1),
        });
      }),
  );

  server.put(
    '/provider/logo',
    {
      bodyLimit: LIMITS.logoBytes,
      config: { ...RATE_LIMITS.upload, tooLarge: 'logo_too_large' },
      schema: { summary: 'Replace the logo', ...fileBody, response },
    },
    async (request) => {
      const logo = await prepareInTurn(request.account, request.body, 'logo');
      return writeOnce(request, (write) => setLogo(write, logo));
    },
  );

  server.delete('/provider/logo', { schema: { summary: 'Remove the logo', response } }, (request) =>
    writeOnce(request, (write) => setLogo(write, null)),
  );
};
