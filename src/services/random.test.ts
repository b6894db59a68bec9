import { SeededRandomSource } from '@test/randomSources';

import { createBufferedRandomSource, drawUuid } from './random';

describe('createBufferedRandomSource', () => {
  it('returns every generated value once and in order across refills', () => {
    let nextValue = 1;
    const fillBuffer = jest.fn((buffer: Uint32Array) => buffer.set(buffer.map(() => nextValue++)));
    const random = createBufferedRandomSource(fillBuffer);

    const values = Array.from({ length: 1000 }, () => random.drawUint32());

    expect(values).toEqual(Array.from({ length: 1000 }, (_, index) => index + 1));
    expect(fillBuffer).toHaveBeenCalledTimes(4);
  });

  it('returns no value from a buffer whose refill failed', () => {
    const random = createBufferedRandomSource(() => {
      throw new Error('generator failed');
    });

    expect(() => random.drawUint32()).toThrow('generator failed');
    expect(() => random.drawUint32()).toThrow('generator failed');
  });
});

describe('drawUuid', () => {
  it('returns distinct version 4 UUIDs', () => {
    const random = new SeededRandomSource(1);

    const uuids = Array.from({ length: 200 }, () => drawUuid(random));

    expect(new Set(uuids).size).toBe(200);
    for (const uuid of uuids) {
      expect(uuid).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    }
  });
});
