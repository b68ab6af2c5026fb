// Reanimated skips these animations when the system's reduced-motion setting is on.

/** Clamped, because an overshoot would lift a sheet off the bottom edge. */
export const SHEET_SPRING = { mass: 1, stiffness: 300, damping: 30, overshootClamping: true };

export const PRESS_TIMING = { duration: 60 };

export const TRANSITION_TIMING = { duration: 180 };

/** The movement in points after which a touch is a drag and no longer a tap. */
export const DRAG_ACTIVATION_DISTANCE = 8;

/** A released drag counts as if it continued at its final velocity for this long. */
export const FLING_PROJECTION_SECONDS = 0.2;
