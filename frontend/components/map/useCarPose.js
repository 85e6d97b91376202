import { useEffect, useRef, useState } from 'react';
import { serverNow } from '../../services/serverClock';
import { advanceCar, carAt } from '../../utils/carMotion';

const FRAME_MS = 1000 / 30;

/** Where to draw the car in this frame. No frames are drawn while it stands still. */
export function useCarPose({ lat, lng, heading, speed, ts }, line) {
  const motion = useRef(null);
  const [pose, setPose] = useState(null);

  useEffect(() => {
    const fix = { lat, lng, heading, speed, ts };
    motion.current = advanceCar(motion.current, { fix, line, now: serverNow() });

    let timer;
    function draw() {
      const next = carAt(motion.current, serverNow());
      setPose(next && { ...next, line });
      if (next?.moving) timer = setTimeout(draw, FRAME_MS);
    }
    draw();
    return () => clearTimeout(timer);
  }, [lat, lng, heading, speed, ts, line]);

  return pose;
}
