// The backend serves the web app, so the API is on the page's own origin.
export const API_ADDRESS = `${window.location.origin}/api`;
