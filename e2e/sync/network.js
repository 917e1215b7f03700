import axios, { AxiosError } from 'axios';

const REPLIES_FROM_ELSEWHERE = {
  unavailable: { status: 503, data: 'Service Unavailable' },
  forbidden: { status: 403, data: '{"error":"forbidden","message":"Not allowed"}' },
  login_page: { status: 200, data: '<html>Accept the terms to use this Wi-Fi</html>' },
  empty_success: { status: 200, data: '{"results":[]}' },
  proxy_unauthorized: { status: 401, data: 'Unauthorized' },
  gateway_unauthorized: { status: 401, data: '{"error":"unauthorized","message":"Who is it?"}' },
  gateway_not_found: { status: 404, data: '{"error":"Not Found","message":"No such route"}' },
};

// As an older release answers a path that it lacks.
const NO_SUCH_ROUTE = { status: 404, data: '{"error":"not_found","message":"No such route"}' };

export const FAULTS = [
  'lost_request',
  'lost_reply',
  'repeated',
  'arrives_after_timeout',
  ...Object.keys(REPLIES_FROM_ELSEWHERE),
];

/**
 * An axios adapter that reaches the real server through the scheduler. `fateOf(request)` gives the
 * name of a fault, 'ok', or a promise that the reply waits for.
 */
export function createAdapter({ app, scheduler, fateOf, isAlive }) {
  return (config) =>
    new Promise((resolve, reject) => {
      const request = {
        method: config.method,
        url: axios.getUri(config),
        headers: config.headers.toJSON(),
        payload: config.data,
      };
      const answer = (work) => scheduler.park(() => isAlive() && work());
      const fail = (code) => answer(() => reject(new AxiosError('Failed', code, config)));
      const reply = ({ status, data }) =>
        answer(() => {
          const response = { status, data, config, headers: {} };
          if (status < 300) resolve(response);
          else reject(new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response));
        });
      // A request that has left still arrives, even if its phone has died since.
      const deliver = (then = () => {}) =>
        scheduler.park(async () => {
          const { statusCode, body } = await app.inject(request);
          then({ status: statusCode, data: body });
        });

      if (!isAlive()) return;
      const fate = fateOf(request);
      if (fate instanceof Promise) deliver((outcome) => fate.then(() => reply(outcome)));
      else if (fate === 'lost_request') fail('ERR_NETWORK');
      else if (fate === 'lost_reply') deliver(() => fail('ECONNABORTED'));
      else if (fate in REPLIES_FROM_ELSEWHERE) reply(REPLIES_FROM_ELSEWHERE[fate]);
      else if (fate === 'no_such_route') reply(NO_SUCH_ROUTE);
      else if (fate === 'arrives_after_timeout') fail('ECONNABORTED');
      else deliver(reply);
      if (fate === 'repeated' || fate === 'arrives_after_timeout') {
        scheduler.setTimeout(() => deliver(), 20_000);
      }
    });
}
