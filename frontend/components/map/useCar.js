import { useEffect, useState } from 'react';
import { serverNow } from '../../services/server/clock';
import { advanceCar, carAt } from '../../utils/carMotion';

const FRAME_MS = 1000 / 30;

/** Takes in each new fix and route. Null while there is no usable fix. */
export function useCarMotion(fix, line) {
  const [known, setKnown] = useState({ ts: undefined, line, motion: null });
  if (known.ts === fix?.ts && known.line === line) return known.motion;

  const motion = fix ? advanceCar(known.motion, { fix, line, now: serverNow() }) : null;
  setKnown({ ts: fix?.ts, line, motion });
  return motion;
}

/** The last plausible fix. An impossible jump moves neither the marker nor the camera. */
export const believedFix = (motion) => motion?.latest.fix;

/** Where to draw the car in this frame. No frames are drawn while it stands still. */
export function useCarPose(motion) {
  const [now, setNow] = useState(serverNow);
  const pose = carAt(motion, now);

  useEffect(() => {
    if (!pose.moving) return undefined;
    const timer = setInterval(() => setNow(serverNow()), FRAME_MS);
    return () => clearInterval(timer);
  }, [pose.moving]);

  return pose;
}
