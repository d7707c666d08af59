import { applyTimeout, TimeoutError } from './timeout';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('applyTimeout', () => {
  it('passes a result through and clears its timer', async () => {
    expect(await applyTimeout(Promise.resolve(42), 1000)).toBe(42);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('passes a rejection through and clears its timer', async () => {
    const error = new Error('Request failed');
    await expect(applyTimeout(Promise.reject(error), 1000)).rejects.toBe(error);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects with TimeoutError at timeoutMs and not before', async () => {
    const onRejected = jest.fn();
    applyTimeout(new Promise(() => undefined), 1000).catch(onRejected);
    await jest.advanceTimersByTimeAsync(999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(expect.any(TimeoutError));
  });
});
