import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpClient } from '../../api/httpClient';

const PERIOD = { from: '2026-04-01', to: '2026-04-30' };
const SUMMARY = {
  period: PERIOD,
  invoiceCount: 3,
  totalInvoiced: 450,
  totalPayments: 300,
  totalExpenses: null,
};

async function errorFrom(respond) {
  const server = createServer((_, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const error = await createHttpClient(`http://127.0.0.1:${server.address().port}`)
    .summary({}, PERIOD)
    .catch((thrown) => thrown);
  server.close().closeAllConnections();
  return error;
}

test.each([
  ['an amount as text', 200, JSON.stringify({ ...SUMMARY, totalInvoiced: '450' }), 'bad_reply'],
  ['a missing figure', 200, JSON.stringify({ ...SUMMARY, totalPayments: undefined }), 'bad_reply'],
  ["a captive portal's page", 200, '<html>Wi-Fi sign-in</html>', 'bad_reply'],
  ["a proxy's 502", 502, 'Bad Gateway', 'server_error'],
  ["a proxy's 401, which must not end the session", 401, 'Who are you?', 'blocked'],
])('%s is a failure, never a figure', async (_, status, body, failure) => {
  expect(await errorFrom((response) => response.writeHead(status).end(body))).toMatchObject({ failure });
});

test('a dropped connection is a network failure', async () => {
  expect(await errorFrom((response) => response.destroy())).toMatchObject({ failure: 'network' });
});

test('too many attempts carries the wait', async () => {
  const body = JSON.stringify({ error: 'too_many_attempts', message: '' });
  const error = await errorFrom((response) => response.writeHead(429, { 'retry-after': '90' }).end(body));
  expect(error).toMatchObject({ failure: 'too_many_attempts', retryAfterSeconds: 90 });
});
