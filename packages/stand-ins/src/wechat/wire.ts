import { createHmac } from 'node:crypto';

export type Fields = Record<string, string>;

export function signatureOf({ sign: _sign, ...fields }: Fields, key: string): string {
  let text = '';
  for (const name of Object.keys(fields).sort()) {
    if (fields[name] !== '') text += `${name}=${fields[name]}&`;
  }
  return createHmac('sha256', key).update(`${text}key=${key}`).digest('hex').toUpperCase();
}

export function readXml(xml: string): Fields {
  const fields: Fields = {};
  for (const [, name = '', value = ''] of xml.matchAll(/<(\w+)>([^<]*)<\/\1>/g)) {
    fields[name] = value.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
  }
  return fields;
}

export function writeXml(fields: Fields): string {
  const elements = Object.entries(fields).map(
    ([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`,
  );
  return `<xml>\n${elements.join('\n')}\n</xml>`;
}
