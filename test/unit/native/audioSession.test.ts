import { reserveAudioSessionForCalls } from '../../../src/services/native/audioSession';

let start, device;

beforeEach(() => {
  start = jest.fn();
  device = reserveAudioSessionForCalls({
    callAudio: { setActive: jest.fn() },
    soundPlayer: { start },
    soundRecorder: { start },
  });
  device.callAudio.setActive(true);
});

describe.each(['soundPlayer', 'soundRecorder'])('%s', serviceName => {
  test('does not start during a call', async () => {
    await expect(device[serviceName].start('note.m4a')).rejects.toMatchObject({
      code: 'CALL_IN_PROGRESS',
    });
    expect(start).not.toHaveBeenCalled();
  });

  test('starts after the call ends', async () => {
    device.callAudio.setActive(false);

    await device[serviceName].start('note.m4a');

    expect(start).toHaveBeenCalledTimes(1);
  });
});
