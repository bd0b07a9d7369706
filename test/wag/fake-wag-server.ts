import type { WagStatusView } from '@/api/types.gen';
import { MINUTE_MS } from '@/data/time';

import { type FakeRequest, HttpFailure } from '../fakes/api';
import { buildWagStatus } from '../support/factories';

/** The `/wag` routes over one in-memory row. `clockSkewMs` is added to the phone's time. */
export function createFakeWagServer(clockSkewMs = 0) {
  let status = buildWagStatus();

  function formatTime(minutesFromNow = 0) {
    return new Date(Date.now() + clockSkewMs + minutesFromNow * MINUTE_MS).toISOString();
  }

  function getStatus() {
    const hasEnded = status.ends_at !== null && status.ends_at <= formatTime();
    const hasExpired = status.updated_at !== null && status.updated_at <= formatTime(-30);
    return hasEnded || hasExpired ? stopWag() : status;
  }

  function startWag(fields: Partial<WagStatusView>) {
    const times = { started_at: formatTime(), updated_at: formatTime(), ends_at: formatTime(120) };
    status = buildWagStatus({ state: 'wag', ...times, ...fields });
    return status;
  }

  function stopWag() {
    status = buildWagStatus();
    return status;
  }

  function updateLocation({ body }: FakeRequest) {
    if (!getStatus().is_started_by_this_session) return new HttpFailure(409, 'not_wagging');
    status = { ...status, ...body, updated_at: formatTime() };
    return status;
  }

  function updateWag({ body }: Pick<FakeRequest, 'body'>) {
    if (getStatus().state === 'nap') return new HttpFailure(409, 'not_wagging');
    const { duration_minutes: minutes, ...fields } = body;
    status = { ...status, ...fields };
    if (minutes !== undefined) status.ends_at = minutes ? formatTime(Number(minutes)) : null;
    return status;
  }

  return {
    getStatus,
    stopWag,
    updateWag,
    startOnOtherPhone: () => startWag({ is_started_by_this_session: false }),
    responses: {
      'GET /wag': getStatus,
      'PUT /wag': ({ body }: FakeRequest) =>
        startWag({ ...body, is_started_by_this_session: true }),
      'PUT /wag/location': updateLocation,
      'PATCH /wag': updateWag,
      'DELETE /wag': stopWag,
    },
  };
}
