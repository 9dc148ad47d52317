// The line between one device and the server, on which a test can interfere.
import {httpAdapter} from '../../dev/node';

export const isPush = config => config.url === '/sync' && config.method === 'post';
export const isPull = config => config.url === '/sync' && config.method === 'get';

export const answer = (config, status: number, data = '', headers = {}) => ({
  config,
  status,
  statusText: '',
  headers,
  data,
});
export const loginPage = config => answer(config, 200, '<html>Join the Wi-Fi</html>', {'content-type': 'text/html'});
export const cut = () => Promise.reject(new Error('The line was cut'));

export function openLine() {
  const line = {
    requests: [],
    /** Gets each request, and a function that lets it through. */
    meddle: null,
    adapter(config) {
      line.requests.push(config);
      return line.meddle ? Promise.resolve(line.meddle(config, () => httpAdapter(config))) : httpAdapter(config);
    },
  };
  return line;
}

export async function until(holds: () => unknown) {
  const deadline = Date.now() + 20_000;
  while (!(await holds())) {
    if (Date.now() > deadline) {
      throw new Error(`Never came true: ${holds}`);
    }
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}
