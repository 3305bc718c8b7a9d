// Drives the whole app under Jest against a real server, which lives in a process of its own.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

export const PATIENCE = { timeout: 20_000 };
export const network = { isUp: true };

globalThis.WebSocket = require('../../../../node_modules/ws/lib/websocket');
globalThis.fetch = (url, { body, ...options }) =>
  new Promise((resolve, reject) => {
    if (!network.isUp) throw new Error('No network');
    const answer = (response) =>
      resolve({ ok: response.statusCode === 200, json: () => json(response) });
    request(url, options, answer).on('error', reject).end(body);
  });

/** Runs one of the programs beside this file for a test file, and returns a way to question it. */
export function withBackstage(program) {
  let backstage;
  async function ask(question) {
    backstage.send(question);
    return (await once(backstage, 'message'))[0].answer;
  }
  beforeAll(async () => {
    backstage = fork(join(__dirname, program), { execArgv: ['--import', 'tsx'] });
    await once(backstage, 'message');
  });
  afterAll(async () => {
    require('@/data').till.stop();
    await ask('stop');
    backstage.disconnect();
  });
  return ask;
}

export const sees = (text) => screen.findAllByText(text, {}, PATIENCE);
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

export async function press(name) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false }, PATIENCE);
  fireEvent.press(button);
}

/** Not `renderRouter`, whose fake timers would stop the clock of a real conversation with the server. */
export function open(location) {
  render(<ExpoRoot context={getMockContext('./src/app')} location={location} />);
  // The server's answers and the cable change the screen at times of their own.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function connectTo(url) {
  open('/');
  await type('服务器地址', url.replace('http://', ''));
  await press('连接');
}
