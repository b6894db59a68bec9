import type { AppLifecycle } from '@/services/types';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<() => void>();

  subscribeToBackground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enterBackground(): void {
    for (const listener of this.listeners) listener();
  }
}
