import { buildCrashReport } from '@test/support/builders';
import { startCountdown } from '@test/support/crash';
import { advanceTime, createTestApp } from '@test/support/test-app';

function listRemainders(app) {
  return app.listUploads().map(({ countdownRemainingMs }) => countdownRemainingMs);
}

describe('countdown', () => {
  it('stores the incident before it sounds the alarm', async () => {
    const { adapters, services } = await createTestApp();
    let storedQueue;
    adapters.soundPlayer.playSound.mockImplementation(async () => {
      storedQueue = adapters.storage.getItem('uploadQueue');
    });
    const id = services.phone.delivery.reportCrash(buildCrashReport());
    expect(storedQueue).toContain(id);
  });

  it('uploads once, at its start, in the first 29.9 s', async () => {
    const app = await startCountdown();
    await advanceTime(29_900);
    expect(listRemainders(app)).toEqual([30_000]);
  });

  it('uploads again at its end', async () => {
    const app = await startCountdown();
    await advanceTime(30_000);
    expect(listRemainders(app)).toEqual([30_000, 0]);
  });

  it('resumes with the remainder after a process restart', async () => {
    const app = await startCountdown({ device: { isOnline: false } });
    await app.restartProcess(12_000);
    await app.setDevice({ isOnline: true });
    expect(listRemainders(app)).toEqual([18_000]);
  });

  it('ends at once when the process restarts after the deadline', async () => {
    const app = await startCountdown();
    await app.restartProcess(45_000);
    expect(listRemainders(app)).toEqual([30_000, 0]);
  });

  it("ends within 30 s when the phone's clock is set back", async () => {
    const app = await startCountdown();
    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceTime(30_250);
    expect(listRemainders(app)).toEqual([30_000, 0]);
  });

  it('ends on sensor batches alone when no timer fires', async () => {
    const app = await startCountdown();
    await app.simulator.skipTime(30);
    await advanceTime();
    expect(listRemainders(app)).toEqual([30_000, 0]);
  });

  it('does not start again for a second impact of the same crash', async () => {
    const app = await startCountdown();
    await advanceTime(40_000);
    expect(app.services.phone.delivery.reportCrash(buildCrashReport())).toBe(app.incidentId);
  });

  it('starts again for a crash that follows a cancelled one', async () => {
    const app = await startCountdown();
    await app.respondToAlert('ok');
    expect(app.services.phone.delivery.reportCrash(buildCrashReport())).not.toBe(app.incidentId);
  });
});

describe('user response', () => {
  it.each(['ok', 'help'])('uploads %s at once', async (userResponse) => {
    const app = await startCountdown();
    await app.respondToAlert(userResponse);
    expect(app.listUploads().at(-1)).toMatchObject({ userResponse, countdownRemainingMs: 0 });
  });

  it('ignores ok after help', async () => {
    const app = await startCountdown();
    await app.respondToAlert('help');
    await app.respondToAlert('ok');
    expect(app.listUploads().at(-1).userResponse).toBe('help');
  });

  it('ignores ok after the deadline', async () => {
    const app = await startCountdown();
    jest.setSystemTime(Date.now() + 30_000);
    await app.respondToAlert('ok');
    expect(app.listUploads().at(-1).userResponse).toBeNull();
  });
});

describe('alarm', () => {
  it('sounds on a locked phone', async () => {
    const { adapters } = await startCountdown({ device: { isLocked: true } });
    expect(adapters.soundPlayer.playSound.mock.calls).toEqual([['alarm']]);
  });

  it('stops at the response', async () => {
    const app = await startCountdown();
    await app.respondToAlert('ok');
    expect(app.adapters.soundPlayer.stopSound).toHaveBeenCalledWith('alarm');
  });
});

describe('notification on a locked phone', () => {
  it('passes its action on as the response', async () => {
    const app = await startCountdown({ device: { isLocked: true } });
    app.simulator.notifier.pressAction('ok');
    await advanceTime();
    expect(app.listUploads().at(-1).userResponse).toBe('ok');
  });

  it('is replaced by the delivery status when the countdown ends', async () => {
    const app = await startCountdown({ device: { isLocked: true } });
    await advanceTime(30_000);
    expect(app.getDevice().notifications).toEqual({
      deliveryStatus: expect.objectContaining({ title: 'We have your alert' }),
    });
  });

  it('says that the centre may phone while ok is undelivered', async () => {
    const app = await startCountdown({ device: { isLocked: true, isOnline: false } });
    await app.respondToAlert('ok');
    expect(app.getDevice().notifications.deliveryStatus.title).toBe('We may still phone you');
  });
});
