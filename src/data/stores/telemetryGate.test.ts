import { createTestDataLayer } from '@test/createTestDataLayer';
import { MemoryStorage } from '@test/MemoryStorage';

describe('the telemetry gate', () => {
  test('passes event names only, until the switch is turned off', async () => {
    const { services, actions } = await createTestDataLayer();
    actions.rollQuickDie(6);
    actions.updateSettings({ telemetry: false });
    actions.rollQuickDie(6);
    expect(services.telemetry.reportEvent.mock.calls).toEqual([
      ['app_started'],
      ['roll_completed'],
    ]);
  });

  test.each(['write', 'read'] as const)(
    'passes nothing when the stored switch is off and every %s fails',
    async (operation) => {
      const storage = new MemoryStorage({ settings: { telemetry: false } });
      storage.failingOperations.add(operation);
      const { services, actions } = await createTestDataLayer({ storage });
      actions.rollQuickDie(6);
      await storage.waitUntilIdle();
      expect(services.telemetry.reportEvent).not.toHaveBeenCalled();
    },
  );
});
