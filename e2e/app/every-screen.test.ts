import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { PASSWORD } from '@sales-proposal/server/testing';
import { expect, line, stock, test } from '../support/app';

const LONG = 'Extraordinariamente'.repeat(5).slice(0, 80);
const SPANISH = { locale: 'es-MX' };

/** Texts that stick out of the window, other than inside a strip that scrolls sideways. */
const textsOutOfSight = () =>
  [...document.querySelectorAll('[dir=auto], input')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      for (let parent = element; parent; parent = parent.parentElement)
        if (getComputedStyle(parent).overflowX === 'auto') return false;
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > innerWidth;
    })
    .map((element) => element.textContent);

/** What a phone does at 130% text size: each text grows, and nothing else does. */
function enlargeText() {
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden]):not([data-enlarged])')];
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    element.dataset.enlarged = '';
    if (sizes[index] < 28) element.style.fontSize = `${sizes[index] * 1.3}px`;
  });
}

for (const [name, options, largeText] of [
  ['light', { colorScheme: 'light' }],
  ['dark', { colorScheme: 'dark' }],
  ['320 px wide with 130% text', { viewport: { width: 320, height: 640 } }, true],
]) {
  test.describe(name, () => {
    test.use({ ...SPANISH, ...options, reducedMotion: 'reduce' });

    test('every screen holds long names and twelve-digit amounts, with no axe violation', async ({
      app,
      provider,
      server,
      page,
    }, testInfo) => {
      test.slow();
      let screens = 0;
      async function check(landmark) {
        await landmark.first().scrollIntoViewIfNeeded();
        if (largeText) await page.evaluate(enlargeText);
        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
          .exclude('iframe')
          .analyze();
        await page.screenshot({ path: testInfo.outputPath(`${String(++screens).padStart(2, '0')}.png`) });
        expect
          .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${screens} ${id}: ${html}`)))
          .toEqual([]);
        expect.soft(await page.evaluate(textsOutOfSight), `screen ${screens}`).toEqual([]);
      }
      async function visit(control, landmark, leave = 'Atrás') {
        await app.tap(control);
        await check(landmark);
        await app.tap(leave);
      }

      await provider.put('/provider', { businessName: LONG, ...SPANISH });
      const grey = sharp({ create: { width: 40, height: 30, channels: 3, background: 'gray' } });
      const photo = await provider.put(`/images/${randomUUID()}`, await grey.png().toBuffer());
      await stock(provider, [
        {
          name: LONG,
          unitPrice: '999999999.99',
          unitLabel: 'por persona',
          category: LONG,
          photoIds: [photo.id],
        },
        { name: 'Silla', unitPrice: '25' },
      ]);
      await app.reopen();
      // The first script's Welcome is about to give way to the app's own.
      await page.locator('.screen-layer').waitFor();
      await check(app.button('Crear cuenta'));
      await visit('Crear cuenta', app.field('Correo'));
      await app.tap('Iniciar sesión');
      await check(app.button('¿Olvidaste tu contraseña?'));
      await visit('¿Olvidaste tu contraseña?', app.field('Código de recuperación'));
      await app.openAs(provider);
      await check(app.text('Falta un paso'));

      const huge = {
        clientName: LONG,
        title: LONG,
        taxRate: null,
        eventDate: '2099-09-28',
        lines: [line(LONG, '999999999.99', { quantity: 999 })],
      };
      await provider.shared(huge);
      server.clock.advanceDays(4);
      await server.visit(await provider.shared({ ...huge, title: 'Firmada' })).sign({ signerName: LONG });
      await app.tap(page.getByRole('alert').getByRole('button', { name: LONG }));
      await check(app.text('Total firmado · MXN'));
      await check(app.text('Firmó y autorizó'));
      await visit('Más acciones', app.sheet().getByText('Duplicar'), 'Cerrar');
      await app.tap('Atrás');
      await check(app.text('Aceptación'));
      await check(app.button(`Acciones de ${LONG}`));
      await visit(/Análisis/, app.text('firmado'));
      await visit('Agenda', app.text('Este día ya está ocupado'));
      await check(app.button(`Recordar: ${LONG}`));
      await app.fromMenu(`Posponer a ${LONG}`, '1 día');
      await visit('1 en pausa', app.text('Retomar'));
      await app.tap('Buscar');
      await app.fill({ 'Cliente, título o número': 'extra' });
      await check(app.text('Clientes'));
      await visit(/2 tratos/, app.text('Total ganado · MXN'));
      await app.tap('Cerrar búsqueda');

      await app.openTab('Catálogo');
      await check(app.text('Silla'));
      await visit(new RegExp(`^${LONG}`), app.field('Precio'));
      await app.fromMenu('Más acciones', 'Agregar fotos');
      await check(app.text('Sin fotos'));
      await app.tap('Atrás');
      await app.tap('Importar lista de precios');
      await app.fill({ 'O pega tu lista': `nombre\tprecio\n${LONG}\t999999999.99\nMariachi\tpor cotizar` });
      await check(app.field('O pega tu lista'));
      await visit('Vista previa', app.text(/^Fila 3/));
      await app.fromMenu('Atrás', 'Descartar');
      await app.fromMenu('Más acciones', 'Empezar con tu giro');
      await visit(app.radio('Banquetes'), app.text('Taquiza'));
      await app.openTab('Ajustes');
      await check(app.text('Eliminar cuenta'));
      await visit('Cambiar contraseña', app.field('Nueva contraseña'), 'Cerrar');
      await visit(/^Exportar todo/, app.text(/^Un archivo zip con tu marca/), 'Cerrar');
      await visit('Eliminar cuenta', app.field('Contraseña'), 'Cerrar');
      await app.tap(/^Código de recuperación/);
      await app.fill({ Contraseña: PASSWORD });
      await visit('Crear código', app.button('Copiar código'), 'Ya lo guardé');
      await app.tap(/^Tu marca/);
      await check(app.field('Principal'));
      await visit('Elegir el color principal', app.button('Listo'), 'Listo');
      await visit(/^Moneda/, app.text(/^USD/), 'Cerrar');
      await app.tap('Atrás');

      await app.goOffline();
      await app.openTab('Panel');
      await app.fromMenu('Acciones de Firmada', 'Duplicar');
      await visit(app.text('¿Para quién es la copia?'), app.text('Otro cliente'), /^El mismo cliente/);
      await check(app.field('Nombre del cliente'));
      await app.tap('Describir el proyecto');
      await check(app.radio('15 días'));
      await app.tap('Elegir servicios');
      await app.openLine(LONG);
      await check(app.field(`Cantidad de ${LONG}`));
      await app.lineMenu(LONG, 'Ligarlo a los invitados');
      await check(app.field('Precio'));
      await app.tap('Guardar concepto');
      await app.fill({ 'Cantidad de Invitados': '999' });
      await visit(/^Invitados/, app.field('Cuántos'), 'Cerrar');
      await app.tap(/^Editar todo/);
      await app.tap(app.radio('El cliente elige uno'));
      await check(app.radio('Ninguno'));
      await visit(/^Ordenar conceptos/, app.button(`Subir: ${LONG}`), 'Listo');
      await check(app.line(LONG));
      await app.tap(/^Revisar /);
      await check(app.text('Total · MXN'));
      await visit(/^Mírala como tu cliente/, page.locator('iframe'), 'Cerrar la vista previa');
      await app.tap('Descuento');
      await visit(app.radio('Total final'), app.field('Total al que quieres llegar'), 'Listo');
      await visit('Cargo por servicio', app.radio('10%'), 'Listo');
      await visit('Impuesto', app.radio('16%'), 'Listo');
      await app.tap('Retenciones');
      await visit('ISR 1.25%', app.text('Retención 1'), 'Listo');
      await app.tap('Anticipo o parcialidades');
      await app.tap(app.radio('30/40/30'));
      await visit('Definir cuándo se paga', app.text('Pago 3'), 'Listo');
      await check(app.text('Al firmar'));
      await app.tap(/^Moneda/);
      await app.tap(/^USD/);
      await app.fill({ 'MXN por cada USD': '17.5' });
      await check(app.text('Precios en USD'));
      await app.tap('Convertir los precios');
      await visit('Guardar como plantilla', app.field('Nombre de la plantilla'), 'Guardar');
      await app.tap('Cerrar');
      await visit('Revisar', app.text('Intentar ahora'), 'Cerrar');
      await check(app.text(/^Sin conexión/));
      await app.tap('Nueva propuesta');
      await check(app.radio('Firmada'));
      await visit('Renombrar o eliminar plantillas', app.button('Eliminar Firmada'), 'Cerrar');
    });
  });
}
