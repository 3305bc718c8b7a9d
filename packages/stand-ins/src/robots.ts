import Fastify from 'fastify';
import { createHmac } from 'node:crypto';

interface Post {
  Querystring: Partial<Record<string, string>>;
  Body: { msgtype: string; text: { content: string } };
}

/** The group robots of 企业微信 and 钉钉 on loopback. 钉钉's checks its signature. */
export async function startRobotStandIn() {
  const [key, signingSecret] = ['5f0c-robot-key', 'SEC0robot0secret'];
  const heard: { kind: string; text: string }[] = [];
  function hear(kind: string, { msgtype, text }: Post['Body'], isAllowed: boolean) {
    if (!isAllowed || msgtype !== 'text') return { errcode: kind === 'wecom' ? 93000 : 310000 };
    heard.push({ kind, text: text.content });
    return { errcode: 0, errmsg: 'ok' };
  }

  const server = Fastify({ forceCloseConnections: true });
  server.post<Post>('/cgi-bin/webhook/send', ({ query, body }) =>
    hear('wecom', body, query.key === key),
  );
  server.post<Post>('/robot/send', ({ query: { access_token, timestamp = '', sign }, body }) => {
    const expected = createHmac('sha256', signingSecret).update(
      [timestamp, signingSecret].join('\n'),
    );
    const isFresh = Math.abs(Date.now() - Number(timestamp)) < 3_600_000;
    return hear(
      'dingtalk',
      body,
      access_token === key && isFresh && sign === expected.digest('base64'),
    );
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    urls: { wecom: url, dingtalk: url },
    wecom: { webhook: `https://qyapi.weixin.qq.com/cgi-bin/webhook/send?key=${key}` },
    dingtalk: {
      webhook: `https://oapi.dingtalk.com/robot/send?access_token=${key}`,
      signingSecret,
    },
    heard,
    stop: () => server.close(),
  };
}
