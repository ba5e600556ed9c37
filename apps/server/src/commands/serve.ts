import { buildServer } from '../build-server';
import { openDatabase } from '../database/open';
import type { Settings } from '../settings';

export async function serve(settings: Settings, webAppDir: string) {
  const { server, context } = await buildServer({ db: await openDatabase(settings), settings, webAppDir });
  await server.listen({ port: settings.port, host: settings.host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`The app is at ${context.publicUrl()}/app`);
}
