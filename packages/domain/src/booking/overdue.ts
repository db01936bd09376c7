/** A deposit on a booking with no outcome goes back this long after its start. */
export const OUTCOME_DEADLINE_DAYS = 30;

/** The pro is warned this long after the start, and always gets the rest as notice. */
export const OUTCOME_WARNING_DAYS = 23;
