import type { RandomSource } from '@/core';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Runs `task` while no other instance of the app (another browser tab) runs one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Reports a key that another instance changed; null means every key. Returns the unsubscriber. */
  subscribeToExternalChanges(listener: (key: string | null) => void): () => void;
}

/** No method throws: a blocked or unsupported channel plays nothing. */
export interface Effects {
  /** `isAnimated` selects a clatter timed to the bounces instead of a single landing. */
  playRollSound(roll: { dieCount: number; isAnimated: boolean }): void;
  playHaptic(phase: 'throw' | 'landing'): void;
}

/** A closed union of names, so that no event can carry a value, a label or an error message. */
export type TelemetryEvent =
  | 'app_started'
  | 'roll_completed'
  | 'custom_die_added'
  | 'preset_saved'
  | 'storage_failed'
  | 'renderer_failed'
  | 'app_crashed';

export interface Telemetry {
  reportEvent(event: TelemetryEvent): void;
}

export interface Clipboard {
  /** Rejects when the platform refuses the write. */
  writeText(text: string): Promise<void>;
}

export type PickedTextFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'too-large' };

export interface FileTransfer {
  /** Opens the share sheet on phones and starts a download on the web. */
  exportTextFile(fileName: string, text: string): Promise<void>;
  /** A file larger than `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickedTextFile>;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}

export interface AppLifecycle {
  /** Reports each time the app leaves the foreground. Returns the unsubscriber. */
  subscribeToBackground(listener: () => void): () => void;
}

/** Everything platform-specific that the entry point hands to the app. */
export interface Services {
  storage: KeyValueStorage;
  /** Decides die values. */
  random: RandomSource;
  /** Varies animation, so that visuals never consume a draw from `random`. */
  visualRandom: RandomSource;
  effects: Effects;
  clipboard: Clipboard;
  fileTransfer: FileTransfer;
  wakeLock: WakeLock;
  appLifecycle: AppLifecycle;
  telemetry?: Telemetry;
  /** Returns a UUID. */
  createId: () => string;
  getCurrentDate: () => Date;
}
