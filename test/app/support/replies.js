export class Reply {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const reply = (status, data = '') => new Reply(status, data);
export const refusal = (status, code, details) => reply(status, { code, message: code, ...details });
/** A page from whatever stands between the phone and the API. */
export const foreignPage = (status) => Object.assign(reply(status, '<html>'), { isForeign: true });
export const csvFile = (text) => Object.assign(reply(200, text), { type: 'text/csv; charset=utf-8' });
export const noReply = () => Promise.reject(new Error('Network Error'));
export const never = () => new Promise(() => {});
