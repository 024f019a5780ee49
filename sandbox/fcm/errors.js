/** @type {Record<string, [code: number, status: string, message: string]>} */
const ERRORS = {
  INVALID_ARGUMENT: [400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'],
  THIRD_PARTY_AUTH_ERROR: [401, 'UNAUTHENTICATED', 'Auth error from APNS or Web Push Service'],
  SENDER_ID_MISMATCH: [403, 'PERMISSION_DENIED', 'SenderId mismatch'],
  UNREGISTERED: [404, 'NOT_FOUND', 'Requested entity was not found.'],
  QUOTA_EXCEEDED: [429, 'RESOURCE_EXHAUSTED', 'Quota exceeded.'],
  INTERNAL: [500, 'INTERNAL', 'Internal error encountered.'],
  UNAVAILABLE: [503, 'UNAVAILABLE', 'The service is currently unavailable.'],
};

export const FCM_ERROR_CODES = Object.keys(ERRORS);

/** @typedef {{ code: number, status: string, message: string, details?: object[] }} GoogleError */

/**
 * @param {string} errorCode One of FCM_ERROR_CODES.
 * @param {{ field: string, description: string }} [violation] What is wrong with the message. By default, its token.
 * @returns {GoogleError}
 */
export function fcmError(errorCode, violation) {
  const [code, status, message] = ERRORS[errorCode];
  const fieldViolations = [violation ?? { field: 'message.token', description: message }];
  return {
    code,
    status,
    message: violation?.description ?? message,
    details: [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
      ...(code === 400 ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations }] : []),
    ],
  };
}

// Google's front end gives these two before FCM sees the call, so they carry no FcmError.
export const UNAUTHENTICATED = {
  code: 401,
  status: 'UNAUTHENTICATED',
  message: 'Request had invalid authentication credentials.',
};
export const OTHER_PROJECT = {
  code: 403,
  status: 'PERMISSION_DENIED',
  message: "Permission 'cloudmessaging.messages.create' denied on this project.",
};
