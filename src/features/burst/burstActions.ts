export const BURST_ACTIONS = ['dismissed', 'skipped', 'read', 'loved'] as const;

export type BurstAction = (typeof BURST_ACTIONS)[number];

export const ACTION_LABELS: Record<BurstAction, string> = {
  dismissed: 'Not for me',
  skipped: 'Skip',
  read: 'Read',
  loved: 'Loved',
};

/** Unit vectors of the swipes, in screen coordinates. */
export const ACTION_DIRECTIONS: Record<BurstAction, { x: number; y: number }> = {
  dismissed: { x: -1, y: 0 },
  skipped: { x: 0, y: 1 },
  read: { x: 1, y: 0 },
  loved: { x: 0, y: -1 },
};

export const SWIPE_THRESHOLD = 80;

const MIN_SWIPE_DISTANCE = 24;
const VELOCITY_PROJECTION_SECONDS = 0.12;

export function getDragAction(x: number, y: number): BurstAction {
  'worklet';
  if (Math.abs(x) >= Math.abs(y)) return x > 0 ? 'read' : 'dismissed';
  return y < 0 ? 'loved' : 'skipped';
}

interface Release {
  translationX: number;
  translationY: number;
  velocityX: number;
  velocityY: number;
}

/** The action whose label was showing, if the drag was long or fast enough in its direction. */
export function getSwipeAction(release: Release): BurstAction | null {
  'worklet';
  const action = getDragAction(release.translationX, release.translationY);
  const { x, y } = ACTION_DIRECTIONS[action];
  const distance = release.translationX * x + release.translationY * y;
  const velocity = release.velocityX * x + release.velocityY * y;
  const projectedDistance = distance + velocity * VELOCITY_PROJECTION_SECONDS;
  return distance >= MIN_SWIPE_DISTANCE && projectedDistance >= SWIPE_THRESHOLD ? action : null;
}
