import { createLocalPushGateway } from '../../../dev/mobile/pushGateway';

jest.useFakeTimers();

const WAKE_UP = { kind: 'message' };
const EVENT_TEXT = `data: ${JSON.stringify(WAKE_UP)}\n\n`;
let gateway, request;

function receiveText(text) {
  request.responseText += text;
  request.onprogress();
}

beforeEach(async () => {
  request = {
    abort: jest.fn(() => request.onloadend()),
    open: jest.fn(),
    responseText: '',
    send: jest.fn(),
  };
  global.XMLHttpRequest = jest.fn(() => request);
  gateway = createLocalPushGateway('http://127.0.0.1:5173');
  await gateway.register('token');
});

test('reports each wake-up once, wherever the stream is split', () => {
  const handler = jest.fn();
  gateway.onWake(handler);

  [...`:\n\n${EVENT_TEXT}${EVENT_TEXT}`].forEach(receiveText);

  expect(handler.mock.calls).toEqual([[WAKE_UP], [WAKE_UP]]);
});

test('closes the stream on unregister', async () => {
  await gateway.unregister();

  expect(request.abort).toHaveBeenCalled();
});

test('reopens a stream that ends', () => {
  request.onloadend();
  jest.runAllTimers();

  expect(request.send).toHaveBeenCalledTimes(2);
});

test('does not reopen the stream after unregister', async () => {
  await gateway.unregister();
  jest.runAllTimers();

  expect(request.send).toHaveBeenCalledTimes(1);
});
