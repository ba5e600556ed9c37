import { DEMO_SESSION, startDemo } from './start-demo';

const { url } = await startDemo(process.env.PORT);
console.log(`The demo is at ${url}/app
Choose "Sign in" with any e-mail address and password. Nothing is kept after it stops.
Its API token is "${DEMO_SESSION.token}".`);
