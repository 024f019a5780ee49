export const API_ADDRESS = window.location.origin;
