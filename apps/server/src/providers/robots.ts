import { SECOND, type RobotKind } from '@phone-retail/core';
import { createHmac } from 'node:crypto';
import * as z from 'zod';

export const ROBOT_URLS: Record<RobotKind, string> = {
  wecom: 'https://qyapi.weixin.qq.com',
  dingtalk: 'https://oapi.dingtalk.com',
};

export interface RobotKeys {
  kind: RobotKind;
  key: string;
  signingSecret?: string | undefined;
}

function pathOf({ kind, key, signingSecret }: RobotKeys): string {
  if (kind === 'wecom') return `/cgi-bin/webhook/send?key=${key}`;
  const query = new URLSearchParams({ access_token: key });
  if (signingSecret) {
    const timestamp = String(Date.now());
    query.set('timestamp', timestamp);
    query.set(
      'sign',
      createHmac('sha256', signingSecret).update(`${timestamp}\n${signingSecret}`).digest('base64'),
    );
  }
  return `/robot/send?${query.toString()}`;
}

/** Plain text, so that nothing in a name or a note is read as markup. Says whether it was taken. */
export async function tellRobot(
  urls: Record<RobotKind, string>,
  keys: RobotKeys,
  content: string,
): Promise<boolean> {
  try {
    const response = await fetch(urls[keys.kind] + pathOf(keys), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ msgtype: 'text', text: { content } }),
      redirect: 'error',
      signal: AbortSignal.timeout(8 * SECOND),
    });
    return z.object({ errcode: z.number() }).parse(await response.json()).errcode === 0;
  } catch {
    // The error goes no further: it can quote the key.
    return false;
  }
}
