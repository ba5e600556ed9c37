import { compact } from 'es-toolkit';
import { vi } from 'vitest';
import { retryStuck } from '@/lib/sync/push';
import { killAfter } from '../expo-sqlite';
import { WAYS } from '../sync/network';
import { startPhone } from '../sync/phone';
import { checkOutcome, watchPhone } from './checks';
import { createModel } from './model';
import * as odds from './odds';
import { expectedFailure, ONLINE_ACTIONS, shareAsSeen } from './online-actions';
import { OUTSIDE_ACTIONS } from './outside-actions';
import { proposalOffering, PROVIDER_ACTIONS } from './provider-actions';
import { seededRandom } from './random';
import { backUp, forcedWay } from './server-faults';

const START = Date.parse('2027-03-29T18:00:00Z');

function kill({ story }, phone, statements) {
  if (phone.killed) return;
  story.push(`  ${phone.name} dies after ${statements} statements`);
  killAfter(phone.databaseName, statements);
  phone.killed = true;
}

const ACTIONS = {
  ...PROVIDER_ACTIONS,
  ...OUTSIDE_ACTIONS,
  ...ONLINE_ACTIONS,
  restart: async (world, phone) => kill(world, phone, 0),
  setClock: async ({ random }, phone) => void (phone.clockError = random.pick(odds.CLOCK_ERRORS_MS)),
};

function act(world, phone, weights, indent = '') {
  const name = world.random.weighted(weights);
  world.story.push(`${indent}${name in OUTSIDE_ACTIONS ? '-' : phone.name} ${name}`);
  return ACTIONS[name](world, phone).catch(expectedFailure);
}

const MEANWHILE = {
  nothing() {},
  providerActs: (world, phone) => act(world, phone, odds.PROVIDER_ODDS, '    '),
  outsideActs: (world, phone) => act(world, phone, odds.OUTSIDE_ODDS, '    '),
  appDies: (world, phone) => kill(world, phone, 0),
  async providerShares(world, phone) {
    world.story.push(`    ${phone.name} share`);
    const seen = await proposalOffering('share', world, phone).catch(expectedFailure);
    // It must wait for the request in flight, so it is awaited at the end of the step.
    world.unfinished.push(shareAsSeen(world, phone, seen).catch((error) => error));
  },
};

/** Enough of a request or a reply to follow a failing history by. */
function gistOfBody(body) {
  const { id, code, outcome, record, revision, notes, name, items } = body ?? {};
  const parts = [
    code,
    outcome,
    id,
    revision && `r${revision}`,
    notes,
    name?.slice(0, 5),
    record && gistOfBody(record),
  ];
  return items ? items.map(gistOfBody).join(', ') : compact(parts).join(' ');
}

const unreliably = (world, phone) => async (deliver, request) => {
  const { random, story } = world;
  const losesReply = request.method !== 'GET' && random.chance(phone.lossChance);
  const way = forcedWay(world, request) ?? (losesReply ? 'replyLost' : random.weighted(odds.NETWORK_ODDS));
  const meanwhile = () => MEANWHILE[random.weighted(odds.MEANWHILE_ODDS)](world, phone);
  const isBeforeArrival = random.chance(0.5);
  if (isBeforeArrival) await meanwhile();
  const reply = await (way === 'emptyServer' ? deliver({}, world.server.emptyUrl) : WAYS[way](deliver));
  story.push(`  ${request.method} ${request.path.split('?')[0]}: ${way} ${reply?.status ?? ''}`);
  if (!isBeforeArrival) await meanwhile();
  return reply;
};

/** Starts the app again, and after a 401 signs in again. No error erases its database. */
async function recover(phone) {
  Object.assign(phone, { killed: false, wizard: null });
  await phone.restart();
}

async function step(world, phone) {
  const { random } = world;
  world.time += 1000;
  world.turnTo(phone);
  phone.network.way = unreliably(world, phone);
  if (random.chance(odds.DEATH_CHANCE)) kill(world, phone, random.below(30));
  await act(world, phone, odds.STEP_ODDS);
  while (world.unfinished.length > 0) {
    const error = await world.unfinished.shift();
    if (error) expectedFailure(error);
  }
  phone.network.way = WAYS.online;
  if (phone.killed || phone.signedOut) await recover(phone);
  await phone.check();
}

async function syncInTurn(world, phones) {
  for (const phone of phones) {
    world.turnTo(phone);
    await phone.sync();
    await phone.check();
  }
}

/** Plays the history of one seed, and throws if a guarantee is broken. What happened is added to `story`. */
export async function playHistory(server, seed, story) {
  server.setTime(START);
  const account = await server.signUp();
  const [random, model] = [seededRandom(seed), createModel()];
  const world = {
    ...{ server, account, random, model, story, time: START, steps: 0 },
    ...{ phones: [], unfinished: [], backups: [] },
    /** One phone acts at a time, so the process's clock can stand for its own. */
    turnTo(phone) {
      server.clock.stopAt(world.time);
      vi.setSystemTime(world.time + phone.clockError);
    },
  };
  function onDelivery(exchange) {
    const { method, path, sent, reply } = exchange;
    if (method !== 'GET')
      story.push(`      ${method} ${path} arrives: ${gistOfBody(sent)} -> ${gistOfBody(reply)}`);
    model.observe(exchange);
  }
  try {
    for (const name of ['A', 'B']) {
      const phone = await startPhone(server.url, account, { onDelivery });
      const clockError = random.pick(odds.CLOCK_ERRORS_MS);
      const lossChance = random.pick(odds.LOST_WRITE_REPLY_CHANCES);
      world.phones.push(
        Object.assign(phone, { name, clockError, lossChance, check: watchPhone(world, phone) }),
      );
    }
    const [a, b] = world.phones;
    await syncInTurn(world, [a]);
    await PROVIDER_ACTIONS.addService(world, a);
    await PROVIDER_ACTIONS.newDraft(world, a);
    await syncInTurn(world, [a, b]);
    await backUp(world);

    for (; world.steps < odds.STEPS; world.steps++) await step(world, random.pick(world.phones));
    for (const phone of world.phones) await retryStuck(phone);
    await syncInTurn(world, [a, b, a]);
    // What one phone sends back may be news to the other, which may hold more still.
    if (model.timesGoneBack > 0) await syncInTurn(world, [b, a]);
    await checkOutcome(world);
  } finally {
    await Promise.all(world.phones.map((phone) => phone.stop()));
  }
  return world;
}
