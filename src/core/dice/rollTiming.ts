/** Timing shared by the stage's trajectories and the synthesized roll sounds. */
export const ROLL_DURATION_MS = 800;
export const REDUCED_MOTION_ROLL_DURATION_MS = 200;

/** Fractions of a die's own motion at which it hits the tray. */
export const BOUNCE_FRACTIONS: readonly number[] = [0.22, 0.54, 0.76];

/** The first die to stop ends its motion at this fraction of the roll; the last ends at 1. */
export const EARLIEST_REST_FRACTION = 0.82;
