import type { Statement } from '../device/sql';

/** No request outlives the process, so at launch nothing is generating. */
export const INTERRUPTED_ROUTES_TO_PARTIAL: Statement = {
  sql: "UPDATE journeys SET status = 'partial' WHERE status = 'generating'",
};
