function newBatch() {
  const batch = { positions: new Map(), trace: [] };
  batch.stored = new Promise((resolve, reject) => Object.assign(batch, { resolve, reject }));
  batch.stored.catch(() => {});
  return batch;
}

/** Pings for a ride that has ended, or left this driver, are dropped here. */
const STORE_TRACE = `
  INSERT INTO "TracePoint" ("rideId", "phoneTs", ts, lat, lng, accuracy, speed)
  SELECT p."rideId", p."phoneTs", p.ts, p.lat, p.lng, p.accuracy, p.speed
  FROM json_to_recordset($1::text::json) AS p("rideId" uuid, "driverId" uuid,
    "phoneTs" float8, ts float8, lat float8, lng float8, accuracy float8, speed float8)
  JOIN "Ride" r ON r."driverId" = p."driverId" AND r."endedAt" IS NULL AND r.id = p."rideId"
  ON CONFLICT DO NOTHING`;

/** Returns the drivers whose ride or online state is not what this process believed. */
const STORE_POSITIONS = `
  WITH p AS (
    SELECT * FROM json_to_recordset($1::text::json) AS p("driverId" uuid,
      "rideId" uuid, version int, ts float8, lat float8, lng float8, heading float8)),
  moved AS (
    UPDATE "DriverProfile" d
    SET "lastLat" = p.lat, "lastLng" = p.lng, "lastHeading" = p.heading,
      "lastSeenAt" = to_timestamp(p.ts / 1000)
    FROM p WHERE d."userId" = p."driverId"
      AND (d."lastSeenAt" IS NULL OR d."lastSeenAt" <= to_timestamp((p.ts + 1) / 1000))
    RETURNING p."driverId", p."rideId", p.version, d.online)
  SELECT m."driverId" FROM moved m
  LEFT JOIN "Ride" r ON r."driverId" = m."driverId" AND r."endedAt" IS NULL
  WHERE (r.id, r.version) IS DISTINCT FROM (m."rideId", m.version) OR (r.id IS NULL AND NOT m.online)`;

/**
 * Gathers positions and trip traces, and writes each batch in two statements. They bypass Prisma,
 * which would copy each batch several times.
 */
export function createPingStore(bareDb, { onOutdated, onIdleMoved }) {
  let batch = newBatch();
  let writing = Promise.resolve();
  let isWriteWaiting = false;

  const store = async (statement, rows) =>
    rows.length > 0 ? (await bareDb.query(statement, [JSON.stringify(rows)])).rows : [];

  async function write() {
    const { positions, trace, resolve, reject, stored } = batch;
    batch = newBatch();
    isWriteWaiting = false;
    try {
      await store(STORE_TRACE, trace);
      const outdated = await store(STORE_POSITIONS, [...positions.values()]);
      outdated.forEach(({ driverId }) => onOutdated(driverId));
      if ([...positions.values()].some(({ rideId }) => !rideId)) onIdleMoved();
      resolve();
    } catch (error) {
      // The phones hear of the failure, keep their pings and send them again.
      reject(error);
    }
    return stored;
  }

  return {
    addTrace(driverId, rideId, { phoneTs, ts, lat, lng, accuracy, speed }) {
      batch.trace.push({ rideId, driverId, phoneTs, ts, lat, lng, accuracy, speed });
    },
    setPosition(driverId, ride, { ts, lat, lng, heading }) {
      batch.positions.set(driverId, {
        driverId,
        rideId: ride?.id,
        version: ride?.version,
        ts,
        lat,
        lng,
        heading,
      });
    },
    /** Settles once all that has been added so far is written. */
    stored: () => batch.stored,
    /** Those who ask while a batch is being written share the next write. */
    flush() {
      if (!isWriteWaiting) writing = writing.then(write, write);
      isWriteWaiting = true;
      return writing;
    },
  };
}
