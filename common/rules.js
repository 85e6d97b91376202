export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const QUOTE_VALID_MS = 5 * MINUTE;
export const FARE_FLOOR_PERCENT = 80;
export const FARE_CAP_PERCENT = 120;
export const FREE_CANCEL_MS = 2 * MINUTE;
export const MIN_TRIP_METRES = 200;
/** A longer walk to or from the car is shown to the rider, who may choose a stop up to the limit. */
export const SHOWN_WALK_METRES = 30;
export const MAX_WALK_METRES = 500;
/** An Arrived, Start or Complete farther than this from its place is questioned. */
export const FAR_FROM_PLACE_METRES = 300;
/** A car this near has reached the drop-off. */
export const AT_DROP_METRES = 150;
export const NO_SHOW_AFTER_MS = 5 * MINUTE;
/** A rider may end a trip whose driver has sent nothing for this long. */
export const RIDER_MAY_END_AFTER_MS = 5 * MINUTE;

/** The price of a new destination holds only briefly, because the car is moving. */
export const DESTINATION_QUOTE_MS = MINUTE;
export const DESTINATION_LAPSES_MS = 2 * MINUTE;
/** A charge that no admin has confirmed by then is waived. */
export const UNDECIDED_DAYS = 14;

export const OFFER_MS = 20 * SECOND;
export const SEARCH_MS = 3 * MINUTE;

export const TRIP_PING_MS = 4 * SECOND;
/** On a trip, the app asks the socket to acknowledge one ping in this many. */
export const PINGS_PER_ANSWER = 3;
export const IDLE_PING_MS = 15 * SECOND;
export const LOCATION_STALE_MS = 30 * SECOND;
/** A driver whose last ping is older gets no offers. */
export const PING_FRESH_MS = MINUTE;
export const MAX_PINGS_PER_BATCH = 1000;
/** No car goes faster, so a fix that says otherwise is not shown. */
export const TOP_METRES_PER_SECOND = 70;

export const RATING_WINDOW_MS = 7 * DAY;
export const DELETION_DAYS = 30;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
