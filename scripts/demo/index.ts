import { DEMO_SESSION, startDemo } from './start-demo';

// A signal alone would skip the exit handler that removes the demo's folder.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

const { url } = await startDemo(process.env.PORT);
console.log(`The demo is at ${url}/app
Choose "Sign in" with any e-mail address and password. Nothing is kept after it stops.
Its API token is "${DEMO_SESSION.token}".`);
