import type { Effects } from '@/services/types';

type SoundCall = Parameters<Effects['playRollSound']>[0];
type HapticCall = Parameters<Effects['playHaptic']>[0];

/** Records every call. */
export class FakeEffects implements Effects {
  readonly soundCalls: SoundCall[] = [];
  readonly hapticCalls: HapticCall[] = [];

  playRollSound(call: SoundCall): void {
    this.soundCalls.push(call);
  }

  playHaptic(call: HapticCall): void {
    this.hapticCalls.push(call);
  }
}
